import type { Allergen, IllustrationName } from "@najma/domain"
import { SEED_ACCOUNTS } from "./accounts"
import type { SeedContext } from "./seedContext"

type SeedItem = [
	itemId: string,
	en: string,
	ar: string,
	priceMinor: number,
	illustration: IllustrationName,
	allergens?: Allergen[],
	weekdays?: number[],
]

const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4]

const STORE_ITEMS: SeedItem[] = [
	["juice", "Apple juice", "عصير تفاح", 350, "beverageBox"],
	["water", "Water", "ماء", 100, "droplet"],
	["milk", "Milk", "حليب", 250, "glassOfMilk", ["milk"]],
	["sandwich", "Cheese sandwich", "ساندويتش جبن", 600, "sandwich", ["milk", "gluten"]],
	["croissant", "Zaatar croissant", "كرواسون زعتر", 450, "croissant", ["gluten", "sesame"]],
	["cookie", "Oat cookie", "بسكويت شوفان", 200, "cookie", ["gluten", "eggs"]],
	["apple", "Apple", "تفاحة", 150, "redApple"],
	["notebook", "Notebook", "دفتر", 500, "notebook"],
	["paints", "Watercolour set", "ألوان مائية", 1800, "artistPalette"],
]

const MEALS: SeedItem[] = [
	["wrap", "Chicken wrap", "راب دجاج", 900, "stuffedFlatbread", ["gluten"]],
	["falafel", "Falafel box", "علبة فلافل", 800, "falafel", ["sesame"]],
	["kabsa", "Chicken kabsa", "كبسة دجاج", 1200, "curryRice", ["treeNuts"], [0, 2, 4]],
	["pasta", "Tomato pasta", "مكرونة بالطماطم", 1000, "spaghetti", ["gluten", "milk"], [1, 3]],
]

export async function seedStoreCatalogue({ callFunction }: SeedContext): Promise<void> {
	for (const [kind, items] of [
		["store", STORE_ITEMS],
		["meal", MEALS],
	] as const) {
		for (const [
			itemId,
			en,
			ar,
			priceMinor,
			illustration,
			allergens = [],
			weekdays = SUNDAY_TO_THURSDAY,
		] of items) {
			await callFunction(SEED_ACCOUNTS.clerk, "saveCatalogueItem", {
				itemId,
				kind,
				name: { en, ar },
				priceMinor,
				illustration,
				allergens,
				weekdays,
				isAvailable: true,
			})
		}
	}
}
