import { AppError, cataloguesCollection, type HandlerInput, MAX_CATALOGUE_ITEMS } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getCatalogueItems } from "./storeDocuments"

export function saveCatalogueItem(
	{ itemId, ...fields }: HandlerInput<"saveCatalogueItem">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const savedItem = { ...fields, id: itemId }
		const currentItems = await getCatalogueItems(transaction, caller.schoolId)
		// An edited item keeps its index, so that the clerk's tiles do not move.
		const items = currentItems.some(({ id }) => id === itemId)
			? currentItems.map((item) => (item.id === itemId ? savedItem : item))
			: [...currentItems, savedItem]
		if (items.length > MAX_CATALOGUE_ITEMS) {
			throw new AppError("catalogue-full", `schoolId=${caller.schoolId} has ${MAX_CATALOGUE_ITEMS} items`, {
				limit: MAX_CATALOGUE_ITEMS,
			})
		}
		transaction.set(cataloguesCollection, { id: caller.schoolId, items })
	})
}
