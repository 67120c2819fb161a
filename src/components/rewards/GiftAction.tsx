import type { Gift } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"
import { Touchable } from "../ui/Touchable"

type Props = { gift: Gift; starBalance: number; onRedeem: () => void; onCancelRequest: () => void }

/** The footer of a gift's card: its status, the progress towards its cost, or Redeem. */
export function GiftAction({ gift, starBalance, onRedeem, onCancelRequest }: Props): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const starShortfall = gift.starCost - starBalance

	if (gift.status === "reserved") {
		return (
			<View accessible style={[styles.status, styles.reserved]}>
				<AppText bold size="small" color="violet" align="center">
					{t("rewards.gifts.reserved")}
				</AppText>
				<AppText size="caption" color="violet" align="center">
					{t("rewards.gifts.reservedHint")}
				</AppText>
			</View>
		)
	}

	if (gift.status === "requested") {
		const status = (
			<Row gap="xs" style={[styles.status, styles.requested]}>
				<Icon name="time" size={16} color="blue" />
				<AppText bold size="small" color="blue">
					{t("rewards.gifts.requested")}
				</AppText>
			</Row>
		)
		if (role !== "child") return status
		return (
			<Touchable
				aria-label={t("rewards.gifts.requestedNamed", { gift: gift.name })}
				onPress={onCancelRequest}
			>
				{status}
			</Touchable>
		)
	}

	if (starShortfall > 0 || role === "guardian") {
		return (
			<Column gap="xs" style={styles.status}>
				<ProgressBar value={starBalance} max={gift.starCost} accessibilityLabel={gift.name} />
				<AppText size="caption" color="textSecondary">
					{starShortfall > 0 ? t("rewards.starsToGo", { count: starShortfall }) : t("rewards.enoughStars")}
				</AppText>
			</Column>
		)
	}

	return (
		<Button
			size="small"
			variant={role === "child" ? "primary" : "secondary"}
			label={t("rewards.gifts.redeem")}
			accessibilityLabel={t("rewards.gifts.redeemNamed", { gift: gift.name })}
			requiresNetwork
			onPress={onRedeem}
		/>
	)
}

const styles = StyleSheet.create({
	status: { minHeight: theme.size.touchTarget, justifyContent: "center", borderRadius: theme.radius.field },
	requested: { backgroundColor: theme.tones.blue.fill },
	reserved: { backgroundColor: theme.tones.violet.fill },
})
