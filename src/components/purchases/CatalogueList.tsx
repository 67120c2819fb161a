import type { CatalogueItemKind } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { type Catalogue, useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { CatalogueItemRow } from "./CatalogueItemRow"
import { EmptyCatalogueState } from "./EmptyCatalogueState"

type Props = {
	kind: CatalogueItemKind
	/** Lists only the meals of this weekday. */
	weekday?: number | null
	renderFilter?: (catalogue: Catalogue) => ReactNode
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
