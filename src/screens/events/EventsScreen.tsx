import { type Child, queryUpcomingEvents } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { CardSkeletons } from "../../components/events/CardSkeletons"
import { FamilyEventCard } from "../../components/events/FamilyEventCard"
import { type RegistrationRequest, RegistrationSheet } from "../../components/events/RegistrationSheet"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useChildren } from "../../hooks/family/useChildren"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function SchoolEvents({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const result = usePagedQuery(queryUpcomingEvents(child.schoolId))
	const hasOtherSchool = useChildren().data?.some(({ schoolId }) => schoolId !== child.schoolId)
	const [registrationRequest, setRegistrationRequest] = useState<RegistrationRequest | null>(null)

	return (
		<Screen title={t("events.list.title")} isScrollable={false}>
			<PagedList
				result={result}
				layout="cards"
				header={hasOtherSchool && <ChildPicker />}
				skeleton={<CardSkeletons hasBanner />}
				renderRow={(event) => (
					<FamilyEventCard event={event} timeZone={child.timeZone} onRegister={setRegistrationRequest} />
				)}
				empty={
					<EmptyState
						illustration="partyPopper"
						satellites={["bus", "soccerBall", "ticket"]}
						title={t("events.list.emptyTitle")}
						message={t("events.list.emptyMessage")}
					/>
				}
			/>
			{registrationRequest && (
				<RegistrationSheet {...registrationRequest} onClose={() => setRegistrationRequest(null)} />
			)}
		</Screen>
	)
}

export function EventsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("events.list.title")} requiresEnrollment>
			{(child) => <SchoolEvents child={child} />}
		</SelectedChildGate>
	)
}
