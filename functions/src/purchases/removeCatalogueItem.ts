import { cataloguesCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getCatalogueItems } from "./storeDocuments"

export function removeCatalogueItem(
	{ itemId }: HandlerInput<"removeCatalogueItem">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const items = await getCatalogueItems(transaction, caller.schoolId)
		transaction.set(cataloguesCollection, {
			id: caller.schoolId,
			items: items.filter(({ id }) => id !== itemId),
		})
	})
}
