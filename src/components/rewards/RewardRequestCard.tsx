import type { IllustrationName } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Column, Row } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"

type Props = {
	title: string
	subtitle: string
	illustration: IllustrationName
	/** Says what declining does. */
	declineMessage: string
	onDecide: (isApproved: boolean) => Promise<void>
}

export function RewardRequestCard({
	title,
	subtitle,
	illustration,
	declineMessage,
	onDecide,
}: Props): ReactElement {
	const { t } = useLocale()
	const isOffline = useIsOffline()
	const [isDeclining, setIsDeclining] = useState(false)

	return (
		<Card style={styles.card}>
			<Row accessible>
				<IllustrationTile name={illustration} />
				<Column fill>
					<AppText bold numberOfLines={2}>
						{title}
					</AppText>
					<AppText size="small" color="textSecondary">
						{subtitle}
					</AppText>
				</Column>
			</Row>
			<Row gap="sm">
				<Button
					fill
					requiresNetwork
					size="small"
					variant="surface"
					label={t("common.decline")}
					accessibilityLabel={t("rewards.requests.decline", { title })}
					onPress={() => setIsDeclining(true)}
				/>
				<Button
					fill
					requiresNetwork
					size="small"
					label={t("common.approve")}
					accessibilityLabel={t("rewards.requests.approve", { title })}
					onPress={() => onDecide(true)}
				/>
			</Row>
			{isOffline && (
				<AppText size="caption" color="textSecondary" align="center">
					{t("common.offline.needsConnection")}
				</AppText>
			)}
			<ConfirmSheet
				isVisible={isDeclining}
				isDestructive
				illustration={illustration}
				title={t("rewards.requests.declineTitle", { title })}
				message={declineMessage}
				confirmLabel={t("common.decline")}
				onConfirm={() => onDecide(false)}
				onClose={() => setIsDeclining(false)}
			/>
		</Card>
	)
}

const styles = StyleSheet.create({ card: { borderWidth: 1.5, borderColor: theme.colors.warningBorder } })
