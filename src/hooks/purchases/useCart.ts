import {
	type CatalogueItem,
	getOrderTotalMinor,
	hasErrorCode,
	type OrderLine,
	priceOrderLines,
	type RequestedLine,
} from "@najma/domain"
import { useCallback, useState } from "react"
import { useRequestId } from "../useRequestId"

/** The part of an operation's input that every order has. */
type OrderRequest = { requestId: string; items: RequestedLine[] }

export type Cart = {
	lines: OrderLine[]
	totalMinor: number
	getQuantity: (itemId: string) => number
	/** Keeps its identity, so that a memoised row can take it. */
	setQuantity: (itemId: string, qty: number) => void
	/** Empties the cart and starts a new request. */
	resetCart: () => void
	/** Passes the cart to `sendOrder`, and resets it once the server holds an order for its request. */
	submitCart: <Result>(sendOrder: (request: OrderRequest) => Promise<Result>) => Promise<Result>
}

/** An item that leaves `offeredItems` also leaves the cart. */
export function useCart(offeredItems: CatalogueItem[]): Cart {
	const [quantitiesByItemId, setQuantitiesByItemId] = useState(new Map<string, number>())
	const { requestId, renewRequestId } = useRequestId()

	const setQuantity = useCallback(
		(itemId: string, qty: number) =>
			setQuantitiesByItemId((quantities) => new Map(quantities).set(itemId, qty)),
		[],
	)

	function getQuantity(itemId: string): number {
		return quantitiesByItemId.get(itemId) ?? 0
	}

	const items = offeredItems
		.map(({ id }) => ({ itemId: id, qty: getQuantity(id) }))
		.filter(({ qty }) => qty > 0)
	const lines = priceOrderLines(items, offeredItems)

	function resetCart(): void {
		setQuantitiesByItemId(new Map())
		renewRequestId()
	}

	async function submitCart<Result>(sendOrder: (request: OrderRequest) => Promise<Result>): Promise<Result> {
		try {
			const result = await sendOrder({ requestId, items })
			resetCart()
			return result
		} catch (error) {
			// An earlier attempt with other items succeeded, and its reply was lost.
			if (hasErrorCode(error, "order-already-placed")) resetCart()
			throw error
		}
	}

	return { lines, totalMinor: getOrderTotalMinor(lines), getQuantity, setQuantity, resetCart, submitCart }
}
