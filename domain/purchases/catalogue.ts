import * as z from "zod"
import { defineCollection } from "../common/collections"
import { getWeekday } from "../common/dates"
import { localizedTextSchema, MAX_NAME_LENGTH } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import { type Language, normalizeLine } from "../common/text"
import { type Allergen, allergenListSchema, allergenSchema } from "../family/child"
import { getTranslate } from "../locales/translator"

export const MAX_CATALOGUE_ITEMS = 200

/** "store" items sell at the counter and in the child's store; "meal" items make up the weekly menu. */
const catalogueItemKindSchema = z.enum(["store", "meal"])
export type CatalogueItemKind = z.infer<typeof catalogueItemKindSchema>

export const catalogueItemSchema = z.object({
	id: z.string(),
	kind: catalogueItemKindSchema,
	name: localizedTextSchema,
	priceMinor: z.int(),
	illustration: illustrationSchema,
	allergens: z.array(allergenSchema),
	/** The days on which a meal is served; 0 is Sunday. Store items ignore it. */
	weekdays: z.array(z.int()),
	isAvailable: z.boolean(),
})
export type CatalogueItem = z.infer<typeof catalogueItemSchema>

/** One document per school, with the school's id, so that a sale prices all its lines with one read. */
const catalogueSchema = z.object({ id: z.string(), items: z.array(catalogueItemSchema) })
export const cataloguesCollection = defineCollection("catalogues", catalogueSchema)

const optionalNameSchema = z.string().overwrite(normalizeLine).max(MAX_NAME_LENGTH)

/** The fields of an item that a clerk enters, except its price. A missing name falls back to the other language. */
export const catalogueItemFieldsSchema = z.object({
	kind: catalogueItemKindSchema,
	name: z
		.object({ en: optionalNameSchema, ar: optionalNameSchema })
		.refine(({ en, ar }) => en !== "" || ar !== "", { path: ["en"], error: "purchases.validation.name" })
		.overwrite(({ en, ar }) => ({ en: en || ar, ar: ar || en })),
	illustration: illustrationSchema,
	allergens: allergenListSchema,
	weekdays: z.array(z.int().min(0).max(6)).min(1).max(7),
	isAvailable: z.boolean(),
})

export function getStoreItems(items: CatalogueItem[]): CatalogueItem[] {
	return items.filter(({ kind, isAvailable }) => kind === "store" && isAvailable)
}

export function getMenuItems(items: CatalogueItem[], localDate: string): CatalogueItem[] {
	const weekday = getWeekday(localDate)
	return items.filter(
		({ kind, isAvailable, weekdays }) => kind === "meal" && isAvailable && weekdays.includes(weekday),
	)
}

/** Returns those of `childAllergens` that any of `items` contains. */
export function getMatchingAllergens(
	items: { allergens: Allergen[] }[],
	childAllergens: Allergen[],
): Allergen[] {
	return childAllergens.filter((allergen) => items.some((item) => item.allergens.includes(allergen)))
}

/** Lists allergens for use inside a sentence: "sesame, tree nuts". */
export function formatAllergens(allergens: Allergen[], language: Language): string {
	const t = getTranslate(language)
	return allergens
		.map((allergen) => t(`common.allergens.${allergen}`).toLowerCase())
		.join(t("common.listSeparator"))
}
