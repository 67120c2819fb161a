import { queryPickupHistory } from "@najma/domain"
import type { ReactElement } from "react"
import { PickupHistoryRow } from "../../components/dismissal/PickupHistoryRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

export function PickupHistoryScreen(): ReactElement {
	const { t } = useLocale()
	const result = usePagedQuery(queryPickupHistory(useFamilyUser().familyId))
	return (
		<Screen title={t("dismissal.history.title")} isScrollable={false}>
			<PagedList
				result={result}
				renderRow={(group) => <PickupHistoryRow group={group} />}
				empty={
					<EmptyState
						illustration="automobile"
						satellites={["school", "houseWithGarden", "backpack"]}
						title={t("dismissal.history.emptyTitle")}
						message={t("dismissal.history.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}
