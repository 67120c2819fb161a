import { queryStarTransactions } from "@najma/domain"
import type { ReactElement } from "react"
import { RewardHistory } from "../../components/rewards/RewardHistory"
import { StarBalanceCard } from "../../components/rewards/StarBalanceCard"
import { ListRow } from "../../components/ui/ListRow"
import { Pill } from "../../components/ui/Pill"
import { IllustrationTile } from "../../components/ui/Tile"
import { useLanguage } from "../../hooks/useLocale"

export function StarHistoryScreen(): ReactElement {
	const language = useLanguage()
	return (
		<RewardHistory
			subject="stars"
			emptyIllustration="star"
			buildQuery={queryStarTransactions}
			getInstant={({ createdAt }) => createdAt}
			renderHeader={(child) => <StarBalanceCard child={child} />}
			renderRow={({ title, subtitle, illustration, starCount }) => (
				<ListRow
					title={title[language]}
					subtitle={subtitle[language]}
					leading={<IllustrationTile name={illustration} />}
					trailing={
						<Pill
							illustration="star"
							tone={starCount > 0 ? "gold" : "neutral"}
							label={`${starCount > 0 ? "+" : "−"}${Math.abs(starCount)}`}
						/>
					}
				/>
			)}
		/>
	)
}
