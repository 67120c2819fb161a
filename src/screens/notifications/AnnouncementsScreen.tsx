import { hasAccess } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { AnnouncementCard } from "../../components/notifications/AnnouncementCard"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useAnnouncements } from "../../hooks/notifications/useAnnouncements"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

type ListProps = { schoolId: string; grade: string | null; header?: ReactNode; defaultAudience?: string }

function AnnouncementList({ schoolId, grade, header, defaultAudience }: ListProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const canPost = hasAccess(useCurrentUser(), ["admin", "teacher"])
	const announcements = useAnnouncements(schoolId, grade)

	return (
		<Screen
			title={t("notifications.announcements.title")}
			isScrollable={false}
			footer={
				canPost && (
					<Button
						label={t("notifications.announcements.new")}
						icon="add"
						onPress={() => navigation.navigate("NewAnnouncement", { defaultAudience })}
					/>
				)
			}
		>
			<PagedList
				result={announcements}
				header={header}
				layout="cards"
				renderRow={(announcement) => <AnnouncementCard announcement={announcement} isPreview />}
				empty={
					<EmptyState
						illustration="megaphone"
						satellites={["school", "spiralCalendar", "bus"]}
						title={t("notifications.announcements.emptyTitle")}
						message={t(`notifications.announcements.${canPost ? "emptyStaffMessage" : "emptyFamilyMessage"}`)}
					/>
				}
			/>
		</Screen>
	)
}

/** `defaultAudience` is the grade that a new announcement starts with. */
export function AnnouncementsScreen({
	route,
}: StaticScreenProps<{ defaultAudience: string } | undefined>): ReactElement {
	const { t } = useLocale()
	const { schoolId: staffSchoolId } = useCurrentUser()
	if (staffSchoolId)
		return (
			<AnnouncementList
				schoolId={staffSchoolId}
				grade={null}
				defaultAudience={route.params?.defaultAudience}
			/>
		)

	return (
		<SelectedChildGate title={t("notifications.announcements.title")} requiresEnrollment>
			{(child) => <AnnouncementList schoolId={child.schoolId} grade={child.grade} header={<ChildPicker />} />}
		</SelectedChildGate>
	)
}
