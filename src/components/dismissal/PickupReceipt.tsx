import type { PickupGroup } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import Animated, { ZoomIn } from "react-native-reanimated"
import { getColor, theme, type Tone } from "../../helpers/theme"
import { useSchool } from "../../hooks/school/useSchool"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon, type IconName } from "../ui/Icon"
import { Column } from "../ui/Layout"
import { RowGroup } from "../ui/RowGroup"
import { ValueRow } from "../ui/ValueRow"
import { PickupMembers } from "./PickupMembers"

const OUTCOME_STYLES = {
	handedOver: { tone: "green", icon: "shield-checkmark" },
	cancelled: { tone: "neutral", icon: "close" },
	alreadyHandedOver: { tone: "red", icon: "hand-left" },
	refused: { tone: "red", icon: "hand-left" },
} satisfies Record<string, { tone: Tone; icon: IconName }>

type Props = {
	group: PickupGroup
	/** Warns an officer that the group cannot be handed over, rather than only reporting how it ended. */
	isWarning?: boolean
}

function getOutcome({ status }: PickupGroup, isWarning: boolean): keyof typeof OUTCOME_STYLES {
	if (status === "handed_over") return isWarning ? "alreadyHandedOver" : "handedOver"
	return isWarning ? "refused" : "cancelled"
}

/** How a group that is no longer open ended. */
export function PickupReceipt({ group, isWarning = false }: Props): ReactElement {
	const { t } = useLocale()
	const { formatInstant } = useDateFormat(useSchool(group.schoolId).data?.timeZone)
	const outcome = getOutcome(group, isWarning)
	const { tone, icon } = OUTCOME_STYLES[outcome]
	// An expired group has no reason until the scheduled job cancels it.
	const cancelReason = group.cancelReason ?? "expired"

	return (
		<>
			<Column align="center" gap="xs" style={styles.summary}>
				<Animated.View entering={ZoomIn} style={[styles.badge, { backgroundColor: getColor(tone) }]}>
					<Icon name={icon} size={44} color="textInverse" />
				</Animated.View>
				<AppText role="heading" aria-live="polite" bold size="title" align="center">
					{t(`dismissal.receipt.${outcome}`)}
				</AppText>
				<AppText color="textSecondary" align="center">
					{group.status === "handed_over"
						? formatInstant(group.updatedAt)
						: t(`dismissal.cancelReasons.${cancelReason}`)}
				</AppText>
			</Column>
			<PickupMembers group={group} />
			<RowGroup>
				<ValueRow label={t("dismissal.receipt.startedAt")} value={formatInstant(group.startedAt)} />
				{group.officerName !== null && (
					<ValueRow label={t("dismissal.receipt.officer")} value={group.officerName} />
				)}
			</RowGroup>
		</>
	)
}

const styles = StyleSheet.create({
	summary: { paddingVertical: theme.spacing.sm },
	badge: {
		width: 96,
		height: 96,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		borderWidth: 8,
		borderColor: theme.colors.surface,
	},
})
