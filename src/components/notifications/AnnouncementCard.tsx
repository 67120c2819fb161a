import { type Announcement, WHOLE_SCHOOL } from "@najma/domain"
import type { ReactElement } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

type Props = {
	announcement: Announcement
	/** With it the card is a preview that opens the whole text. */
	onPress?: () => void
}

export function AnnouncementCard({
	announcement: { audience, authorName, title, body, createdAt },
	onPress,
}: Props): ReactElement {
	const { t } = useLocale()
	const { formatInstant } = useDateFormat()

	return (
		<Card onPress={onPress}>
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
				<AppText bold size={onPress ? "subtitle" : "title"}>
					{title}
				</AppText>
				<AppText
					color={onPress ? "textSecondary" : "text"}
					numberOfLines={onPress ? 3 : undefined}
					selectable={!onPress}
				>
					{onPress ? body.replace(/\s+/g, " ") : body}
				</AppText>
			</Column>
		</Card>
	)
}
