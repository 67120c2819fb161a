import { type Allergen, formatAllergens, getMatchingAllergens } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Notice } from "../ui/Notice"

type Props = { items: { allergens: Allergen[] }[]; childAllergens: Allergen[] }

/** Flags an item that contains any of a child's allergens: "Has sesame". */
export function AllergenWarning({
	items,
	childAllergens,
	align,
}: Props & { align?: "center" }): ReactElement | null {
	const { t, language } = useLocale()
	const allergens = getMatchingAllergens(items, childAllergens)
	if (allergens.length === 0) return null
	return (
		<AppText bold size="caption" color="red" align={align}>
			{t("purchases.allergens.contains", { allergens: formatAllergens(allergens, language) })}
		</AppText>
	)
}

/** Repeats the warning for a whole order, beside the button that pays for it. */
export function AllergenNotice({ items, childAllergens }: Props): ReactElement | null {
	const { t, language } = useLocale()
	const allergens = getMatchingAllergens(items, childAllergens)
	if (allergens.length === 0) return null
	return (
		<Notice
			tone="red"
			icon="warning"
			message={t("purchases.allergens.orderContains", { allergens: formatAllergens(allergens, language) })}
		/>
	)
}
