import { joinDetails, matchesPickupSearch, type PickupGroup } from "@najma/domain"
import { type ReactElement, type ReactNode, useState } from "react"
import { useDismissalQueue } from "../../hooks/dismissal/usePickups"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useDateFormat } from "../../hooks/useDateFormat"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { SearchBox } from "../form/SearchBox"
import { EmptyState } from "../ui/EmptyState"
import { PagedList } from "../ui/PagedList"
import { PICKUP_STATUS_STYLES } from "./pickupStatus"
import { QueueRow } from "./QueueRow"

export function WaitingQueue({ header }: { header: ReactNode }): ReactElement {
	const { t } = useLocale()
	const { formatInstantTime } = useDateFormat(useStaffSchool().data?.timeZone)
	const [searchText, setSearchText] = useState("")
	const isSearching = searchText.trim() !== ""
	const result = mapResult(useDismissalQueue(), (groups) =>
		isSearching ? groups.filter((group) => matchesPickupSearch(group, searchText)) : groups,
	)

	function getSectionTitle({ status }: PickupGroup): string {
		const groupCount = result.data?.filter((group) => group.status === status).length
		return joinDetails(t(PICKUP_STATUS_STYLES[status].labelKey), String(groupCount))
	}

	return (
		<PagedList
			result={result}
			header={
				<>
					{header}
					<SearchBox
						placeholder={t("dismissal.queue.search")}
						value={searchText}
						onChangeText={setSearchText}
					/>
				</>
			}
			getSectionTitle={getSectionTitle}
			renderRow={(group) => <QueueRow group={group} statusTime={formatInstantTime(group.updatedAt)} />}
			empty={
				isSearching ? (
					<EmptyState
						illustration="magnifyingGlassTiltedLeft"
						title={t("dismissal.queue.noMatchTitle")}
						message={t("dismissal.queue.noMatchMessage")}
					/>
				) : (
					<EmptyState
						illustration="school"
						satellites={["automobile", "backpack", "bell"]}
						title={t("dismissal.queue.emptyTitle")}
						message={t("dismissal.queue.emptyMessage")}
					/>
				)
			}
		/>
	)
}
