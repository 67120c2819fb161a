import { type CatalogueItem, type CurrencyCode, formatAllergens, formatWeekday } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { Price } from "./Price"

type Props = { item: CatalogueItem; currency: CurrencyCode }

export const CatalogueItemRow = memo(function CatalogueItemRow({ item, currency }: Props): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const weekdayNames = [...item.weekdays]
		.sort()
		.map((weekday) => formatWeekday(weekday, language, "shortWeekday"))

	const subtitle = (
		<>
			{item.kind === "meal" && (
				<AppText size="small" color="textSecondary">
					{weekdayNames.join(t("common.listSeparator"))}
				</AppText>
			)}
			{item.allergens.length > 0 && (
				<AppText size="caption" color="textSecondary">
					{t("purchases.allergens.contains", { allergens: formatAllergens(item.allergens, language) })}
				</AppText>
			)}
			{!item.isAvailable && (
				<Pill tone="neutral" icon="pause-circle" label={t("purchases.catalogue.soldOut")} />
			)}
		</>
	)

	return (
		<ListRow
			leading={<IllustrationTile name={item.illustration} />}
			title={item.name[language]}
			subtitle={subtitle}
			trailing={<Price amountMinor={item.priceMinor} currency={currency} />}
			onPress={() => navigation.navigate("CatalogueItem", { kind: item.kind, itemId: item.id })}
		/>
	)
})
