import {
	type CatalogueItem,
	getOrderTotalMinor,
	type OrderLine,
	priceOrderLines,
	type RequestedLine,
} from "@najma/domain"
import { useState } from "react"
import { useRequestId } from "../useRequestId"

export type Cart = {
	lines: OrderLine[]
	totalMinor: number
	/** The part of an operation's input that every order has. */
	request: { requestId: string; items: RequestedLine[] }
	getQuantity: (itemId: string) => number
	setQuantity: (itemId: string, qty: number) => void
	/** Empties the cart and starts a new request. */
	resetCart: () => void
}

/** An item that leaves `offeredItems` also leaves the cart. */
export function useCart(offeredItems: CatalogueItem[]): Cart {
	const [quantitiesByItemId, setQuantitiesByItemId] = useState(new Map<string, number>())
	const { requestId, renewRequestId } = useRequestId()

	function getQuantity(itemId: string): number {
		return quantitiesByItemId.get(itemId) ?? 0
	}

	const items = offeredItems
		.map(({ id }) => ({ itemId: id, qty: getQuantity(id) }))
		.filter(({ qty }) => qty > 0)
	const lines = priceOrderLines(items, offeredItems)

	return {
		lines,
		totalMinor: getOrderTotalMinor(lines),
		request: { requestId, items },
		getQuantity,
		setQuantity: (itemId, qty) => setQuantitiesByItemId((quantities) => new Map(quantities).set(itemId, qty)),
		resetCart() {
			setQuantitiesByItemId(new Map())
			renewRequestId()
		},
	}
}
