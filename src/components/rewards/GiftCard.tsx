import type { Gift } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { illustrations } from "../../helpers/illustrations"
import { theme } from "../../helpers/theme"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Illustration } from "../ui/Illustration"
import { Row } from "../ui/Layout"
import { StarPill } from "../ui/Pill"
import { Touchable } from "../ui/Touchable"
import { GiftAction } from "./GiftAction"

/** Holds the gift and balance from the time of the tap, so that the user confirms the cost that they saw. */
export type GiftSelection = { sheetName: "redeem" | "cancel"; gift: Gift; starBalance: number }
type Props = { gift: Gift; starBalance: number; onSelect: (selection: GiftSelection) => void }

export const GiftCard = memo(function GiftCard({ gift, starBalance, onSelect }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isNarrow = useIsNarrow()
	const canEdit = useCurrentUser().role === "parent" && gift.status === "available"
	const [, tone] = illustrations[gift.illustration]

	const summary = (
		<>
			<View style={[styles.illustration, { backgroundColor: theme.tones[tone].fill }]}>
				<Illustration name={gift.illustration} size={60} />
				{canEdit && (
					<View style={styles.editBadge}>
						<Icon name="create-outline" size={18} color="textSecondary" />
					</View>
				)}
			</View>
			<Row wrap gap="xs" justify="space-between">
				<AppText bold numberOfLines={3} style={isNarrow && styles.fullWidth}>
					{gift.name}
				</AppText>
				<StarPill count={gift.starCost} />
			</Row>
		</>
	)

	return (
		<Card style={styles.card}>
			{canEdit ? (
				<Touchable
					aria-label={t("rewards.gifts.editNamed", { gift: gift.name })}
					accessibilityHint={t("common.stars", { count: gift.starCost })}
					onPress={() => navigation.navigate("EditGift", { giftId: gift.id })}
					style={styles.summary}
				>
					{summary}
				</Touchable>
			) : (
				<View style={styles.summary}>{summary}</View>
			)}
			<GiftAction
				gift={gift}
				starBalance={starBalance}
				onRedeem={() => onSelect({ sheetName: "redeem", gift, starBalance })}
				onCancelRequest={() => onSelect({ sheetName: "cancel", gift, starBalance })}
			/>
		</Card>
	)
})

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: theme.spacing.sm, padding: theme.spacing.md },
	summary: { flexGrow: 1, gap: theme.spacing.sm },
	illustration: {
		height: 96,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.field,
	},
	fullWidth: { width: "100%" },
	editBadge: {
		position: "absolute",
		top: theme.spacing.xs,
		end: theme.spacing.xs,
		padding: theme.spacing.sm,
	},
})
