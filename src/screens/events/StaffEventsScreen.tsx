import { queryPastEvents, queryUpcomingEvents, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CardSkeletons } from "../../components/events/CardSkeletons"
import { StaffEventCard } from "../../components/events/StaffEventCard"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

const TABS = ["upcoming", "past"] as const

function StaffEvents({ school }: { school: School }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>("upcoming")
	const isPast = selectedTab === "past"
	const result = usePagedQuery(isPast ? queryPastEvents(school.id) : queryUpcomingEvents(school.id))

	return (
		<Screen
			title={t("events.list.title")}
			isScrollable={false}
			footer={
				<Button label={t("events.staff.create")} icon="add" onPress={() => navigation.navigate("NewEvent")} />
			}
		>
			<PagedList
				result={result}
				layout="cards"
				header={
					<SegmentedTabs
						tabs={TABS.map((value) => ({ value, label: t(`events.staff.${value}`) }))}
						selectedValue={selectedTab}
						onSelect={setSelectedTab}
					/>
				}
				skeleton={<CardSkeletons hasBanner />}
				renderRow={(event) => <StaffEventCard event={event} timeZone={school.timeZone} />}
				empty={
					<EmptyState
						illustration="partyPopper"
						satellites={["bus", "spiralCalendar", "ticket"]}
						title={t(isPast ? "events.staff.noPastTitle" : "events.list.emptyTitle")}
						message={t(isPast ? "events.staff.noPastMessage" : "events.staff.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function StaffEventsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<QueryScreen title={t("events.list.title")} result={useStaffSchool()}>
			{(school) => <StaffEvents school={school} />}
		</QueryScreen>
	)
}
