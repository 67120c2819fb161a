import { isDeepStrictEqual } from "node:util"
import { AppError, type RequestedLine } from "@najma/domain"

/** Only a meal order has a `date`. */
type OrderRequest = { childId: string; date?: string; items: RequestedLine[] }

function getComparedFields({ childId, date, items }: OrderRequest): object {
	return { childId, date, quantitiesByItemId: new Map(items.map(({ itemId, qty }) => [itemId, qty])) }
}

/** Throws "order-already-placed" when `request` reuses the id of `order` for another child, date or items. */
export function requireSameOrder(order: OrderRequest & { id: string }, request: OrderRequest): void {
	if (!isDeepStrictEqual(getComparedFields(order), getComparedFields(request))) {
		throw new AppError(
			"order-already-placed",
			`orderId=${order.id} exists with another childId, date or items`,
		)
	}
}
