import {
	formatFirstNames,
	getFirstName,
	getPicker,
	MINUTE_MS,
	type PickupGroup,
	POSITION_INTERVAL_MS,
	type Translate,
} from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { AvatarStack } from "../ui/AvatarStack"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { PickupSteps } from "./PickupSteps"

type Props = {
	group: PickupGroup
	distanceMeters: number | null
	positionUpdatedAt: string | null
	/** A button beside the children. */
	action: ReactNode
}

function formatDistance(distanceMeters: number, t: Translate): string {
	const roundedMeters = Math.round(distanceMeters / 10) * 10
	return roundedMeters < 1000
		? t("dismissal.active.meters", { distance: roundedMeters })
		: t("dismissal.active.kilometers", { distance: (roundedMeters / 1000).toFixed(1) })
}

function formatPositionAge(updatedAt: string | null, now: Date, t: Translate): string {
	if (updatedAt === null) return t("dismissal.active.noPosition")
	const minuteCount = Math.floor((now.getTime() - Date.parse(updatedAt)) / MINUTE_MS)
	return minuteCount > 0
		? t("dismissal.active.positionAge", { count: minuteCount })
		: t("dismissal.active.positionNow")
}

export function PickupStatusCard({ group, distanceMeters, positionUpdatedAt, action }: Props): ReactElement {
	const { t } = useLocale()
	const now = useNow(POSITION_INTERVAL_MS)
	const isPicker = useCurrentUser().id === group.pickerId
	const name = getFirstName(getPicker(group, t).name)

	return (
		<Card>
			<Column>
				<Row gap="sm" justify="space-between">
					<AppText role="heading" aria-live="polite" bold size="subtitle">
						{t(`dismissal.active.${isPicker ? "own" : "other"}.${group.status}`, { name })}
					</AppText>
					{distanceMeters !== null && <Pill tone="blue" label={formatDistance(distanceMeters, t)} />}
				</Row>
				{!isPicker && (
					<AppText size="small" color="textSecondary">
						{formatPositionAge(positionUpdatedAt, now, t)}
					</AppText>
				)}
			</Column>
			<PickupSteps status={group.status} />
			<Row wrap gap="sm">
				<AvatarStack people={group.children} />
				<AppText bold size="small" style={styles.names}>
					{formatFirstNames(group.children, t)}
				</AppText>
				{action && <Column style={styles.action}>{action}</Column>}
			</Row>
		</Card>
	)
}

const styles = StyleSheet.create({
	// The names take the free width, unless the action wraps onto a line of its own.
	names: { flexGrow: 100, flexBasis: 64 },
	action: { flexGrow: 1 },
})
