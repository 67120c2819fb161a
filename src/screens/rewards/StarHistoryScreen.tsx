import { queryStarTransactions, type StarTransaction } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { RewardHistory } from "../../components/rewards/RewardHistory"
import { StarBalanceCard } from "../../components/rewards/StarBalanceCard"
import { ListRow } from "../../components/ui/ListRow"
import { Pill } from "../../components/ui/Pill"
import { IllustrationTile } from "../../components/ui/Tile"
import { useLanguage } from "../../hooks/useLocale"

const StarEntryRow = memo(function StarEntryRow({ entry }: { entry: StarTransaction }): ReactElement {
	const language = useLanguage()
	const isCredit = entry.starCount > 0
	return (
		<ListRow
			title={entry.title[language]}
			subtitle={entry.subtitle[language]}
			leading={<IllustrationTile name={entry.illustration} />}
			trailing={
				<Pill
					illustration="star"
					tone={isCredit ? "gold" : "neutral"}
					label={`${isCredit ? "+" : "−"}${Math.abs(entry.starCount)}`}
				/>
			}
		/>
	)
})

export function StarHistoryScreen(): ReactElement {
	return (
		<RewardHistory
			subject="stars"
			emptyIllustration="star"
			buildQuery={queryStarTransactions}
			getInstant={({ createdAt }) => createdAt}
			renderHeader={(child) => <StarBalanceCard child={child} />}
			renderRow={(entry) => <StarEntryRow entry={entry} />}
		/>
	)
}
