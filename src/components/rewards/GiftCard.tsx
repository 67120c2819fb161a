import type { Gift } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { illustrations } from "../../helpers/illustrations"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Illustration } from "../ui/Illustration"
import { Row } from "../ui/Layout"
import { StarPill } from "../ui/Pill"
import { Touchable } from "../ui/Touchable"

type Props = {
	gift: Gift
	onEdit?: () => void
	/** The gift's action or status. */
	children: ReactNode
}

export function GiftCard({ gift, onEdit, children }: Props): ReactElement {
	const { t } = useLocale()
	const [, tone] = illustrations[gift.illustration]

	const summary = (
		<>
			<View style={[styles.picture, { backgroundColor: theme.tones[tone].fill }]}>
				<Illustration name={gift.illustration} size={60} />
				{onEdit && (
					<View style={styles.editBadge}>
						<Icon name="create-outline" size={18} color="textSecondary" />
					</View>
				)}
			</View>
			<Row wrap gap="xs" justify="space-between">
				<AppText bold numberOfLines={3}>
					{gift.name}
				</AppText>
				<StarPill count={gift.starCost} />
			</Row>
		</>
	)

	return (
		<Card style={styles.card}>
			{onEdit ? (
				<Touchable
					aria-label={t("rewards.gifts.editNamed", { gift: gift.name })}
					accessibilityHint={t("common.stars", { count: gift.starCost })}
					onPress={onEdit}
					style={styles.summary}
				>
					{summary}
				</Touchable>
			) : (
				<View style={styles.summary}>{summary}</View>
			)}
			{children}
		</Card>
	)
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: theme.spacing.sm, padding: theme.spacing.md },
	summary: { flexGrow: 1, gap: theme.spacing.sm },
	picture: { height: 96, alignItems: "center", justifyContent: "center", borderRadius: theme.radius.field },
	editBadge: {
		position: "absolute",
		top: theme.spacing.xs,
		end: theme.spacing.xs,
		padding: theme.spacing.sm,
	},
})
