import { type Announcement, WHOLE_SCHOOL } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { AutoDirectionText } from "../ui/AutoDirectionText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

type Props = {
	announcement: Announcement
	/** Shortens the text, and opens the whole announcement on a tap. */
	isPreview?: boolean
}

export const AnnouncementCard = memo(function AnnouncementCard({
	announcement: { id, audience, authorName, title, body, createdAt },
	isPreview = false,
}: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { formatInstant } = useDateFormat()

	return (
		<Card onPress={isPreview ? () => navigation.navigate("Announcement", { announcementId: id }) : undefined}>
			<Row>
				<IllustrationTile name="megaphone" size={44} />
				<Column fill>
					<AppText bold size="small" numberOfLines={1}>
						{authorName ?? t("notifications.announcements.formerAuthor")}
					</AppText>
					<AppText size="caption" color="textSecondary">
						{formatInstant(createdAt)}
					</AppText>
				</Column>
				{audience === WHOLE_SCHOOL ? (
					<Pill tone="violet" label={t("notifications.announcements.wholeSchool")} />
				) : (
					<Pill tone="blue" label={t("common.grade", { grade: audience })} />
				)}
			</Row>
			<Column gap="xs">
				<AutoDirectionText
					text={title}
					bold
					size={isPreview ? "subtitle" : "title"}
					selectable={!isPreview}
				/>
				{isPreview ? (
					<AutoDirectionText
						text={body.replace(/\s+/g, " ")}
						color="textSecondary"
						numberOfLines={3}
						selectable={false}
					/>
				) : (
					<AutoDirectionText text={body} />
				)}
			</Column>
		</Card>
	)
})
