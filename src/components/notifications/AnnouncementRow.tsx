import { type Announcement, joinDetails } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"

type Props = { announcement: Announcement }

export const AnnouncementRow = memo(function AnnouncementRow({ announcement }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { formatInstantDay } = useDateFormat()
	const authorName = announcement.authorName ?? t("notifications.announcements.formerAuthor")

	return (
		<ListRow
			title={announcement.title}
			subtitle={joinDetails(formatInstantDay(announcement.createdAt), authorName)}
			leading={<IllustrationTile name="megaphone" />}
			onPress={() => navigation.navigate("Announcement", { announcementId: announcement.id })}
		/>
	)
})
