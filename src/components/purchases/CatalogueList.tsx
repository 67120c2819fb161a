import { type CatalogueItem, type CatalogueItemKind, type CurrencyCode, formatAllergens } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { type Catalogue, useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { IllustrationTile } from "../ui/Tile"
import { EmptyCatalogueState } from "./EmptyCatalogueState"
import { Price } from "./Price"

type Props = {
	kind: CatalogueItemKind
	/** Lists only the meals of this weekday. */
	weekday?: number | null
	renderFilter?: (catalogue: Catalogue) => ReactNode
}

function CatalogueItemRow({ item, currency }: { item: CatalogueItem; currency: CurrencyCode }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const allergenText =
		item.allergens.length > 0
			? t("purchases.allergens.contains", { allergens: formatAllergens(item.allergens, language) })
			: ""
	return (
		<ListRow
			leading={<IllustrationTile name={item.illustration} />}
			title={item.name[language]}
			subtitle={
				item.isAvailable ? (
					allergenText
				) : (
					<Pill tone="neutral" icon="pause-circle" label={t("purchases.catalogue.soldOut")} />
				)
			}
			trailing={<Price amountMinor={item.priceMinor} currency={currency} />}
			onPress={() => navigation.navigate("CatalogueItem", { kind: item.kind, itemId: item.id })}
		/>
	)
}

/** The whole screen on which a clerk manages one kind of item. */
export function CatalogueList({ kind, weekday = null, renderFilter }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useCatalogue(useStaffUser().schoolId)
	const items = (result.data?.items ?? []).filter(
		(item) => item.kind === kind && (weekday === null || item.weekdays.includes(weekday)),
	)

	return (
		<Screen
			title={t(`purchases.catalogue.${kind}.title`)}
			headerActions={
				<IconButton
					icon="add"
					variant="primary"
					accessibilityLabel={t(`purchases.catalogue.${kind}.add`)}
					onPress={() => navigation.navigate("CatalogueItem", { kind })}
				/>
			}
		>
			<QueryView result={result}>
				{(catalogue) => (
					<>
						{renderFilter?.(catalogue)}
						{items.length === 0 ? (
							<EmptyCatalogueState kind={kind} />
						) : (
							<RowGroup>
								{items.map((item) => (
									<CatalogueItemRow key={item.id} item={item} currency={catalogue.school.currency} />
								))}
							</RowGroup>
						)}
					</>
				)}
			</QueryView>
		</Screen>
	)
}
