import { getSlotPhase, isClassJoinable, isSlotClosed, joinDetails, type VirtualClass } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { formatCountdown } from "../../helpers/countdown"
import { useSlotText } from "../../hooks/events/useSlotText"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Card, HeroCard } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"
import { IconText } from "./IconText"
import { PhasePill } from "./PhasePill"

type Props = {
	virtualClass: VirtualClass
	timeZone: string
	isFeatured?: boolean
	avatar?: ReactNode
	/** Renders the buttons of a class that is neither cancelled nor over. */
	renderActions: (isJoinable: boolean) => ReactNode
}

const COUNTDOWN_INTERVAL_MS = 5000

/** Separate from the card, so that only this row renders at each tick of the countdown. */
function ClassStatusRow({
	virtualClass,
	timeZone,
	renderActions,
}: Pick<Props, "virtualClass" | "timeZone" | "renderActions">): ReactElement {
	const { t } = useLocale()
	const now = useNow(COUNTDOWN_INTERVAL_MS)
	const phase = getSlotPhase(virtualClass, now)
	const isJoinable = isClassJoinable(virtualClass, now)
	return (
		<Row wrap gap="sm">
			{phase === "upcoming" ? (
				<Pill
					tone={isJoinable ? "gold" : "blue"}
					icon="time"
					label={formatCountdown(virtualClass.startsAt, now, timeZone, t)}
				/>
			) : (
				<PhasePill phase={phase} />
			)}
			{!isSlotClosed(virtualClass, now) && (
				<Row gap="sm" justify="flex-end" style={styles.actions}>
					{renderActions(isJoinable)}
				</Row>
			)}
		</Row>
	)
}

export function ClassCard({
	virtualClass,
	timeZone,
	isFeatured = false,
	avatar,
	renderActions,
}: Props): ReactElement {
	const slotText = useSlotText(virtualClass, timeZone)
	const Container = isFeatured ? HeroCard : Card
	const detailColor = isFeatured ? "textInverseSecondary" : "textSecondary"
	const hostText = joinDetails(virtualClass.teacherName, virtualClass.roomName)

	return (
		<Container>
			<Row>
				<IllustrationTile name={virtualClass.illustration} size={52} />
				<Column fill>
					<AppText bold size="subtitle" color={isFeatured ? "textInverse" : "text"}>
						{virtualClass.title}
					</AppText>
				</Column>
				{avatar}
			</Row>
			<Column gap="xs">
				<IconText icon="calendar-outline" text={slotText} color={detailColor} />
				{hostText !== "" && <IconText icon="person-outline" text={hostText} color={detailColor} />}
			</Column>
			<ClassStatusRow
				key={virtualClass.id}
				virtualClass={virtualClass}
				timeZone={timeZone}
				renderActions={renderActions}
			/>
		</Container>
	)
}

const styles = StyleSheet.create({ actions: { flexGrow: 1 } })
