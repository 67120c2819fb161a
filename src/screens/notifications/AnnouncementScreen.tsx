import { canPostToAudience } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AnnouncementCard } from "../../components/notifications/AnnouncementCard"
import { DeleteButton } from "../../components/ui/DeleteButton"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { showSuccessToast } from "../../helpers/toasts"
import { useAnnouncement } from "../../hooks/notifications/useAnnouncements"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

export function AnnouncementScreen({ route }: StaticScreenProps<{ announcementId: string }>): ReactElement {
	const { announcementId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const user = useCurrentUser()
	const callFunction = useCallFunction()
	const result = useAnnouncement(announcementId)
	const canDelete = result.data !== undefined && canPostToAudience(user, result.data.audience)

	async function deleteAnnouncement(): Promise<void> {
		await callFunction("deleteAnnouncement", { announcementId })
		showSuccessToast(t("notifications.announcements.deleted"))
		navigation.goBack()
	}

	return (
		<Screen
			title={t("notifications.announcements.detailTitle")}
			headerActions={
				canDelete && (
					<DeleteButton
						label={t("common.delete")}
						title={t("notifications.announcements.deleteTitle")}
						message={t("notifications.announcements.deleteMessage")}
						onDelete={deleteAnnouncement}
					/>
				)
			}
		>
			<QueryView result={result} skeleton={<SkeletonBlock height={220} />}>
				{(announcement) => <AnnouncementCard announcement={announcement} />}
			</QueryView>
		</Screen>
	)
}
