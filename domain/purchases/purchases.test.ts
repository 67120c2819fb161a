import { catalogueItemFieldsSchema, getMatchingAllergens } from "./catalogue"
import { getDishTotals } from "./mealOrder"
import { type OrderLine, requestedLinesSchema, summarizeOrderLines } from "./orderLines"
import { cardNumberSchema } from "./storeAccount"

function buildLine(name: string, qty = 1): OrderLine {
	return {
		itemId: name,
		name: { en: name, ar: name },
		qty,
		priceMinor: 100,
		illustration: "cookie",
		allergens: [],
	}
}

describe("cardNumberSchema", () => {
	it.each(["04a25b1c", "04:A2:5B:1C", " 04 A2-5B 1C\n", "٠٤A٢٥B١C"])("reads %j as 04A25B1C", (text) => {
		expect(cardNumberSchema.parse(text)).toBe("04A25B1C")
	})

	it.each(["", "04A", "04/A2", "A".repeat(33)])("refuses %j", (text) => {
		expect(cardNumberSchema.safeParse(text).success).toBe(false)
	})
})

describe("requestedLinesSchema", () => {
	it.each([0, -1, 1.5, 21])("refuses the quantity %d", (qty) => {
		expect(requestedLinesSchema.safeParse([{ itemId: "juice", qty }]).success).toBe(false)
	})

	it.each([0, 51])("refuses %i lines", (length) => {
		const lines = Array.from({ length }, (_, index) => ({ itemId: `item${index}`, qty: 1 }))
		expect(requestedLinesSchema.safeParse(lines).success).toBe(false)
	})

	it("refuses one item on two lines", () => {
		expect(requestedLinesSchema.safeParse([buildLine("Juice"), buildLine("Juice")]).success).toBe(false)
	})
})

describe("an item's name", () => {
	it("falls back to the other language", () => {
		expect(catalogueItemFieldsSchema.shape.name.parse({ en: " ", ar: " عصير  تفاح" })).toEqual({
			en: "عصير تفاح",
			ar: "عصير تفاح",
		})
	})

	it("is required in one language", () => {
		expect(catalogueItemFieldsSchema.shape.name.safeParse({ en: " ", ar: "" }).success).toBe(false)
	})
})

describe("summarizeOrderLines", () => {
	it.each([
		[[buildLine("Juice")], "Juice"],
		[[buildLine("Juice", 2), buildLine("Milk")], "Juice × 2, Milk"],
		[["Juice", "Milk", "Pen", "Apple"].map((name) => buildLine(name)), "Juice, Milk and 2 more"],
	])("summarizes case %#", (lines, expectedText) => {
		expect(summarizeOrderLines(lines, "en")).toBe(expectedText)
	})
})

describe("getMatchingAllergens", () => {
	it("returns only the child's allergens that an item contains", () => {
		expect(
			getMatchingAllergens([{ allergens: ["gluten"] }, { allergens: ["sesame"] }], ["sesame", "milk"]),
		).toEqual(["sesame"])
	})
})

describe("getDishTotals", () => {
	it("adds up each dish, largest first", () => {
		const totals = getDishTotals([
			{ status: "served", items: [buildLine("Salad"), buildLine("Wrap", 2)] },
			{ status: "placed", items: [buildLine("Wrap")] },
		])
		expect(totals).toMatchObject([
			{ itemId: "Wrap", qty: 3, servedQty: 2 },
			{ itemId: "Salad", qty: 1, servedQty: 1 },
		])
	})
})
