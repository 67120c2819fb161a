import type { Goal } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useGoalRewardFormat } from "../../hooks/rewards/useGoalRewardFormat"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { ProgressBar } from "../ui/ProgressBar"
import { IllustrationTile } from "../ui/Tile"

type Props = { goal: Goal; starBalance: number }

export const GoalCard = memo(function GoalCard({ goal, starBalance }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const formatReward = useGoalRewardFormat()
	const isReached = goal.status !== "active"
	const canEdit = useCurrentUser().role === "parent" && !isReached

	return (
		<Card onPress={canEdit ? () => navigation.navigate("EditGoal", { goalId: goal.id }) : undefined}>
			<Row>
				<IllustrationTile name={goal.illustration} />
				<Column fill>
					<AppText bold numberOfLines={2}>
						{goal.title}
					</AppText>
					<AppText size="small" color={isReached ? "green" : "textSecondary"}>
						{isReached
							? t("rewards.goals.awaiting")
							: t("rewards.goals.progress", { starBalance, count: goal.targetStars })}
					</AppText>
				</Column>
				{canEdit && <Icon name="chevron-forward" size={18} color="inputBorder" />}
			</Row>
			<ProgressBar
				value={isReached ? goal.targetStars : starBalance}
				max={goal.targetStars}
				accessibilityLabel={goal.title}
			/>
			{goal.reward && (
				<Row>
					<Pill
						tone="violet"
						icon="gift"
						label={t("rewards.goals.rewardLine", { reward: formatReward(goal.reward) })}
					/>
				</Row>
			)}
		</Card>
	)
})
