import { queryCompletedGoals } from "@najma/domain"
import type { ReactElement } from "react"
import { RewardHistory } from "../../components/rewards/RewardHistory"
import { ListRow } from "../../components/ui/ListRow"
import { StarPill } from "../../components/ui/Pill"
import { IllustrationTile } from "../../components/ui/Tile"
import { useGoalRewardFormat } from "../../hooks/rewards/useGoalRewardFormat"
import { useLocale } from "../../hooks/useLocale"

export function GoalHistoryScreen(): ReactElement {
	const { t } = useLocale()
	const formatReward = useGoalRewardFormat()
	return (
		<RewardHistory
			subject="goals"
			emptyIllustration="trophy"
			buildQuery={queryCompletedGoals}
			getInstant={(goal) => goal.reachedAt ?? goal.createdAt}
			renderRow={({ title, reward, illustration, targetStars }) => (
				<ListRow
					title={title}
					subtitle={reward && t("rewards.goals.rewardLine", { reward: formatReward(reward) })}
					leading={<IllustrationTile name={illustration} />}
					trailing={<StarPill count={targetStars} />}
				/>
			)}
		/>
	)
}
