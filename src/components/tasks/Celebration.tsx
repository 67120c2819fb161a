import {
	type Child,
	getFirstName,
	getRewardAmounts,
	type IllustrationName,
	joinDetails,
	type RewardAmounts,
	sumRewardStars,
	type Task,
} from "@najma/domain"
import * as Haptics from "expo-haptics"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, useEffect } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useNextGoal } from "../../hooks/rewards/useNextGoal"
import { useCountUp } from "../../hooks/tasks/useCountUp"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { FullScreenModal } from "../ui/FullScreenModal"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"
import { NextGoalProgress } from "./NextGoalProgress"
import { StarBurst } from "./StarBurst"

type Props = { child: Child; tasks: Task[]; onDismiss: () => Promise<void> }

const MAX_BURST_SIZE = 260

function getRewardIllustration(rewards: RewardAmounts[]): IllustrationName {
	if (rewards.some(({ giftName }) => giftName !== null)) return "wrappedGift"
	return rewards.some(({ amountMinor }) => amountMinor > 0) ? "moneyBag" : "glowingStar"
}

function EarnedStars({ starCount }: { starCount: number }): ReactElement {
	const { t } = useLocale()
	return (
		<Row accessible aria-label={t("common.stars", { count: starCount })} gap="sm" justify="center">
			<Illustration name="star" size={44} />
			<AppText
				bold
				color="starProgress"
				allowFontScaling={false}
				style={styles.starCount}
			>{`+${useCountUp(starCount)}`}</AppText>
		</Row>
	)
}

/** One full-screen celebration for all the approvals that the child has not seen, newest first. */
export function Celebration({ child, tasks, onDismiss }: Props): ReactElement {
	const { t } = useLocale()
	const { height } = useWindowDimensions()
	const { formatRewards } = useTaskText()
	const { data: goal } = useNextGoal(child.id)
	const rewards = tasks.map(getRewardAmounts)
	const starCount = sumRewardStars(rewards)
	const otherRewards = formatRewards(rewards.map((reward) => ({ ...reward, starCount: 0 })))
	const notedApproval = tasks.flatMap(({ events }) => events.slice(-1)).find(({ note }) => note !== "")

	useEffect(() => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success), [])

	return (
		<FullScreenModal isVisible onClose={onDismiss} backdropColor="surfaceInverse">
			<StatusBar style="light" />
			<ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
				<StarBurst
					illustration={getRewardIllustration(rewards)}
					size={Math.min(height * 0.3, MAX_BURST_SIZE)}
				/>
				<Column gap="xs">
					{starCount > 0 && <EarnedStars starCount={starCount} />}
					{otherRewards !== "" && (
						<AppText bold size="headline" color="starProgress" align="center">
							{otherRewards}
						</AppText>
					)}
					<AppText role="heading" bold size="headline" color="textInverse" align="center">
						{t("tasks.celebration.title", { name: getFirstName(child.name) })}
					</AppText>
					<AppText color="textInverseSecondary" align="center" numberOfLines={3}>
						{joinDetails(...new Set(tasks.map(({ title }) => title)))}
					</AppText>
				</Column>
				{(notedApproval || goal) && (
					<Column gap="md" style={styles.panel}>
						{notedApproval && (
							<AppText bold color="textInverse" align="center">
								{t("tasks.celebration.noteFrom", {
									note: notedApproval.note,
									name: notedApproval.actorName,
								})}
							</AppText>
						)}
						{goal && <NextGoalProgress goal={goal} starBalance={child.starBalance} />}
					</Column>
				)}
			</ScrollView>
			<View style={styles.footer}>
				<Button label={t("tasks.celebration.dismiss")} variant="gold" onPress={onDismiss} />
			</View>
		</FullScreenModal>
	)
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: "center", gap: theme.spacing.lg, padding: theme.spacing.lg },
	starCount: { fontSize: 56, lineHeight: 76 },
	panel: {
		padding: theme.spacing.lg,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surfaceInverseRaised,
	},
	footer: { padding: theme.spacing.lg },
})
