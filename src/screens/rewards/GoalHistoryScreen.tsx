import { type Goal, queryCompletedGoals } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { RewardHistory } from "../../components/rewards/RewardHistory"
import { ListRow } from "../../components/ui/ListRow"
import { StarPill } from "../../components/ui/Pill"
import { IllustrationTile } from "../../components/ui/Tile"
import { useGoalRewardFormat } from "../../hooks/rewards/useGoalRewardFormat"
import { useLocale } from "../../hooks/useLocale"

const ReachedGoalRow = memo(function ReachedGoalRow({ goal }: { goal: Goal }): ReactElement {
	const { t } = useLocale()
	const formatReward = useGoalRewardFormat()
	return (
		<ListRow
			title={goal.title}
			subtitle={goal.reward && t("rewards.goals.rewardLine", { reward: formatReward(goal.reward) })}
			leading={<IllustrationTile name={goal.illustration} />}
			trailing={<StarPill count={goal.targetStars} />}
		/>
	)
})

export function GoalHistoryScreen(): ReactElement {
	return (
		<RewardHistory
			subject="goals"
			emptyIllustration="trophy"
			buildQuery={queryCompletedGoals}
			getInstant={(goal) => goal.reachedAt ?? goal.createdAt}
			renderRow={(goal) => <ReachedGoalRow goal={goal} />}
		/>
	)
}
