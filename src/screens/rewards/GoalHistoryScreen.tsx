import { formatGoalReward, queryCompletedGoals } from "@najma/domain"
import type { ReactElement } from "react"
import { RewardHistory } from "../../components/rewards/RewardHistory"
import { ListRow } from "../../components/ui/ListRow"
import { StarPill } from "../../components/ui/Pill"
import { IllustrationTile } from "../../components/ui/Tile"
import { useLocale } from "../../hooks/useLocale"

export function GoalHistoryScreen(): ReactElement {
	const { t, language } = useLocale()
	return (
		<RewardHistory
			subject="goals"
			emptyIllustration="trophy"
			buildQuery={queryCompletedGoals}
			getInstant={(goal) => goal.reachedAt ?? goal.createdAt}
			renderRow={({ title, reward, illustration, targetStars }) => (
				<ListRow
					title={title}
					subtitle={
						reward && t("rewards.goals.rewardLine", { reward: formatGoalReward(reward, t, language) })
					}
					leading={<IllustrationTile name={illustration} />}
					trailing={<StarPill count={targetStars} />}
				/>
			)}
		/>
	)
}
