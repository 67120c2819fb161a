import * as z from "zod"
import { AppError } from "../common/appError"
import { idSchema } from "../common/fields"
import type { IllustrationName } from "../common/illustrations"
import { currencyCodeSchema } from "../common/money"
import type { Language } from "../common/text"
import { childScopeSchema } from "../family/child"
import { getTranslate } from "../locales/translator"
import { type CatalogueItem, catalogueItemSchema } from "./catalogue"

export const MAX_LINE_QUANTITY = 20
const MAX_LINE_COUNT = 50
const SUMMARY_LINE_COUNT = 2

/** What a client asks for. It holds no price; the server takes prices from the catalogue. */
export const requestedLinesSchema = z
	.array(z.object({ itemId: idSchema, qty: z.int().min(1).max(MAX_LINE_QUANTITY) }))
	.min(1)
	.max(MAX_LINE_COUNT)
	.refine((lines) => new Set(lines.map(({ itemId }) => itemId)).size === lines.length)
export type RequestedLine = z.infer<typeof requestedLinesSchema>[number]

/** An item as it was when ordered, so that later catalogue edits change no order. */
const orderLineSchema = catalogueItemSchema
	.pick({ name: true, priceMinor: true, illustration: true, allergens: true })
	.extend({ itemId: z.string(), qty: z.int() })
export type OrderLine = z.infer<typeof orderLineSchema>

/** The fields that purchases and meal orders share. */
export const storeOrderSchema = childScopeSchema.extend({
	id: z.string(),
	items: z.array(orderLineSchema),
	totalMinor: z.int(),
	currency: currencyCodeSchema,
	timeZone: z.string(),
	createdAt: z.string(),
	/** When the order reached its current status. */
	updatedAt: z.string(),
})
export type StoreOrder = z.infer<typeof storeOrderSchema>

/** Prices `requestedLines` from `offeredItems`. Throws "item-unavailable" for any other item. */
export function priceOrderLines(requestedLines: RequestedLine[], offeredItems: CatalogueItem[]): OrderLine[] {
	return requestedLines.map(({ itemId, qty }) => {
		const item = offeredItems.find(({ id }) => id === itemId)
		if (!item) throw new AppError("item-unavailable", `itemId=${itemId} is not in offeredItems`)
		const { name, priceMinor, illustration, allergens } = item
		return { itemId, qty, name, priceMinor, illustration, allergens }
	})
}

export function getOrderTotalMinor(lines: OrderLine[]): number {
	return lines.reduce((totalMinor, { priceMinor, qty }) => totalMinor + priceMinor * qty, 0)
}

export function getOrderIllustration(lines: OrderLine[]): IllustrationName {
	return lines[0]?.illustration ?? "shoppingBags"
}

/** Lists every line: "Apple juice, Cookie × 2, Pencil". */
export function formatOrderLines(lines: OrderLine[], language: Language): string {
	return lines
		.map(({ name, qty }) => (qty === 1 ? name[language] : `${name[language]} × ${qty}`))
		.join(getTranslate(language)("common.listSeparator"))
}

/** Lists the first lines and counts the rest: "Apple juice, Cookie × 2 and 3 more". */
export function summarizeOrderLines(lines: OrderLine[], language: Language): string {
	const items = formatOrderLines(lines.slice(0, SUMMARY_LINE_COUNT), language)
	const count = lines.length - SUMMARY_LINE_COUNT
	return count > 0 ? getTranslate(language)("purchases.itemsAndMore", { items, count }) : items
}
