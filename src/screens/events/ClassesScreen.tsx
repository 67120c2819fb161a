import { type Child, getFirstName, isSlotClosed, queryUpcomingClasses } from "@najma/domain"
import type { ReactElement } from "react"
import { Linking } from "react-native"
import { CardSkeletons } from "../../components/events/CardSkeletons"
import { ClassCard } from "../../components/events/ClassCard"
import { IconText } from "../../components/events/IconText"
import { JoinClassButton } from "../../components/events/JoinClassButton"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { Avatar } from "../../components/ui/Avatar"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function ChildClasses({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const now = useNow()
	const result = usePagedQuery(queryUpcomingClasses(child.schoolId, child.grade))
	const nextClass = result.data?.find((virtualClass) => !isSlotClosed(virtualClass, now))

	async function joinClass(classId: string): Promise<void> {
		const { meetingUrl } = await callFunction("joinVirtualClass", { classId, childId: child.id })
		// Unlike the in-app browser, the system hands the link to the meeting's own app.
		await Linking.openURL(meetingUrl)
	}

	return (
		<Screen title={t("events.classes.title")} isScrollable={false}>
			<PagedList
				result={result}
				layout="cards"
				header={
					<>
						<ChildPicker />
						{nextClass && <IconText icon="information-circle-outline" text={t("events.classes.joinHint")} />}
					</>
				}
				skeleton={<CardSkeletons height={170} />}
				renderRow={(virtualClass) => (
					<ClassCard
						virtualClass={virtualClass}
						timeZone={child.timeZone}
						isFeatured={virtualClass.id === nextClass?.id}
						avatar={<Avatar person={child} hasRing />}
						renderActions={(isJoinable) => (
							<JoinClassButton
								title={virtualClass.title}
								isJoinable={isJoinable}
								onPress={() => joinClass(virtualClass.id)}
							/>
						)}
					/>
				)}
				empty={
					<EmptyState
						illustration="laptop"
						satellites={["abacus", "headphone", "openBook"]}
						title={t("events.classes.emptyTitle")}
						message={t("events.classes.emptyMessage", { name: getFirstName(child.name) })}
					/>
				}
			/>
		</Screen>
	)
}

export function ClassesScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("events.classes.title")} requiresEnrollment>
			{(child) => <ChildClasses child={child} />}
		</SelectedChildGate>
	)
}
