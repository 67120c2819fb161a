import type { Page } from "playwright-core"
import { SEED_CARDS } from "../../seed/studentCards"
import { type Scenario, tapButton } from "../scenario"

const [LAYLA_CARD = "", , NOOR_CARD = ""] = SEED_CARDS.map(({ cardNumber }) => cardNumber)

function tapCard(page: Page, cardNumber: string): Promise<void> {
	return page.evaluate((number) => najmaPreview.services.cardReader.tapCard(number), cardNumber)
}

function tapTab(page: Page, name: string): Promise<void> {
	return page.getByRole("tab", { name }).click()
}

async function fillSale(page: Page): Promise<void> {
	await tapCard(page, LAYLA_CARD)
	await tapButton(page, /^Apple juice/)
	await tapButton(page, /^Zaatar croissant/)
}

export const scenarios: Scenario[] = [
	{
		name: "store",
		account: "parent",
		path: "store",
		variants: ["loading", "error", "offline", "narrow", "stress", "tall"],
	},
	{
		name: "store-cart",
		account: "parent",
		path: "store",
		runSteps: (page) => tapButton(page, "Add one: Falafel box"),
		variants: ["narrow", "stress"],
	},
	{ name: "store-guardian", account: "guardian", path: "store" },
	{ name: "settings", account: "parent", path: "store/settings" },
	{ name: "orders", account: "parent", path: "store/orders", variants: ["narrow", "stress"] },
	{
		name: "orders-lunches",
		account: "parent",
		path: "store/orders",
		runSteps: (page) => tapTab(page, "Lunches"),
	},
	{ name: "detail-nfc", account: "parent", path: "purchases/samir_layla-0" },
	{ name: "detail-awaiting", account: "parent", path: "purchases/sara_layla_paints" },
	{ name: "detail-lunch", account: "parent", path: "meals/sara_lunch" },
	{
		name: "detail-cancel",
		account: "parent",
		path: "meals/sara_lunch",
		runSteps: (page) => tapButton(page, "Cancel order"),
	},
	{ name: "child-store", account: "layla", path: "store" },
	{
		name: "child-cart",
		account: "omar",
		path: "store",
		runSteps: (page) => tapButton(page, "Add one: Apple juice"),
		variants: ["narrow", "stress"],
	},
	{ name: "child-orders", account: "layla", path: "store/orders", variants: ["empty"] },
	{ name: "work-rows", account: "clerk" },
	{ name: "sale-ready", account: "clerk", path: "sales", variants: ["offline"] },
	{
		name: "sale-unknown-card",
		account: "clerk",
		path: "sales",
		async runSteps(page) {
			await tapCard(page, "04FFFFFFFFFFFF")
			await page.getByRole("alert").waitFor()
		},
	},
	{ name: "sale-keyboard", account: "clerk", path: "sales", runSteps: (page) => tapTab(page, "Card reader") },
	{ name: "sale-name", account: "clerk", path: "sales", runSteps: (page) => tapTab(page, "By name") },
	{ name: "sale-entry", account: "clerk", path: "sales", runSteps: fillSale, variants: ["narrow", "stress"] },
	{
		name: "sale-uncollected",
		account: "clerk",
		path: "sales",
		async runSteps(page) {
			await tapCard(page, NOOR_CARD)
			await page.getByText("Already paid").waitFor()
		},
	},
	{ name: "clerk-hand-over", account: "clerk", path: "sales/uncollected", variants: ["empty", "stress"] },
	{ name: "clerk-lunches", account: "clerk", path: "sales/meals", variants: ["empty"] },
	{ name: "clerk-day", account: "clerk", path: "sales/today", variants: ["empty", "stress"] },
	{ name: "clerk-detail", account: "clerk", path: "purchases/sara_noor_notebooks" },
	{ name: "catalogue-items", account: "clerk", path: "sales/items" },
	{ name: "catalogue-menu", account: "clerk", path: "sales/menu" },
	{
		name: "catalogue-edit",
		account: "clerk",
		path: "sales/menu",
		runSteps: (page) => tapButton(page, /Chicken kabsa/),
	},
	{
		name: "catalogue-new",
		account: "clerk",
		path: "sales/items",
		async runSteps(page) {
			await tapButton(page, "Add an item")
			await tapButton(page, "Save")
		},
	},
	{ name: "cards", account: "clerk", path: "sales/cards" },
	{ name: "cards-assign", account: "clerk", path: "sales/cards/sara_layla" },
]
