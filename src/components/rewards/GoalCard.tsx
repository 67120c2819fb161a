import type { Goal } from "@najma/domain"
import type { ReactElement } from "react"
import { useGoalRewardFormat } from "../../hooks/rewards/useGoalRewardFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { ProgressBar } from "../ui/ProgressBar"
import { IllustrationTile } from "../ui/Tile"

type Props = { goal: Goal; starBalance: number; onPress?: () => void }

export function GoalCard({ goal, starBalance, onPress }: Props): ReactElement {
	const { t } = useLocale()
	const formatReward = useGoalRewardFormat()
	const isReached = goal.status !== "active"

	return (
		<Card onPress={onPress}>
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
				{onPress && <Icon name="chevron-forward" size={18} color="inputBorder" />}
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
}
