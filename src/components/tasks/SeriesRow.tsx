import {
	formatTaskSchedule,
	getRewardAmounts,
	isSeriesPaused,
	joinDetails,
	type TaskSeries,
} from "@najma/domain"
import { memo, type ReactElement, type ReactNode } from "react"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"

type Props = { series: TaskSeries; action?: ReactNode; onPress?: () => void }

export const SeriesRow = memo(function SeriesRow({ series, action, onPress }: Props): ReactElement {
	const { t, language } = useLocale()
	const { formatRewards } = useTaskText()
	const isPaused = isSeriesPaused(series)
	return (
		<ListRow
			title={series.content.title}
			titleColor={isPaused ? "textSecondary" : "text"}
			subtitle={joinDetails(
				isPaused ? t("tasks.series.paused") : formatTaskSchedule(series.schedule, language),
				formatRewards([getRewardAmounts(series.reward)]),
			)}
			leading={
				<IllustrationTile name={series.content.illustration} tone={isPaused ? "neutral" : undefined} />
			}
			action={action}
			onPress={onPress}
		/>
	)
})
