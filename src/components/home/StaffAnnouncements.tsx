import { hasAccess } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLatestAnnouncements } from "../../hooks/notifications/useAnnouncements"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AnnouncementRow } from "../notifications/AnnouncementRow"
import { EmptyState } from "../ui/EmptyState"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"

export function StaffAnnouncements(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const user = useStaffUser()
	const result = useLatestAnnouncements({ schoolId: user.schoolId, grade: null })
	const canPost = hasAccess(user, ["admin", "teacher"])
	const postAction = {
		label: t("notifications.announcements.new"),
		onPress: () => navigation.navigate("NewAnnouncement"),
	}

	return (
		<>
			<SectionHeader
				title={t("notifications.announcements.title")}
				action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("Announcements") }}
			/>
			<QueryView
				result={result}
				isCompact
				empty={
					<EmptyState
						isCompact
						illustration="megaphone"
						title={t("notifications.announcements.emptyTitle")}
						message={t(`notifications.announcements.${canPost ? "emptyStaffMessage" : "emptyFamilyMessage"}`)}
						action={canPost ? postAction : undefined}
					/>
				}
			>
				{(announcements) => (
					<RowGroup>
						{announcements.map((announcement) => (
							<AnnouncementRow key={announcement.id} announcement={announcement} />
						))}
					</RowGroup>
				)}
			</QueryView>
		</>
	)
}
