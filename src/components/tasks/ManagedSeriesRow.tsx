import { canManageReward, isSeriesPaused, type TaskSeries } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"
import { SeriesRow } from "./SeriesRow"

/** A series that an adult can pause, resume and open, unless its reward is the owner's to manage. */
export const ManagedSeriesRow = memo(function ManagedSeriesRow({
	series,
}: {
	series: TaskSeries
}): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { role } = useFamilyUser()
	const { formatActionLabel } = useTaskText()
	const isPaused = isSeriesPaused(series)

	async function togglePause(): Promise<void> {
		await callFunction("setTaskSeriesPaused", { seriesId: series.id, isPaused: !isPaused })
		showSuccessToast(t(isPaused ? "tasks.series.resumedToast" : "tasks.series.pausedToast"))
	}

	if (!canManageReward(role, series.reward)) return <SeriesRow series={series} />
	return (
		<SeriesRow
			series={series}
			action={
				<IconButton
					icon={isPaused ? "play" : "pause"}
					variant={isPaused ? "secondary" : "muted"}
					accessibilityLabel={formatActionLabel(
						t(isPaused ? "tasks.series.resume" : "tasks.series.pause"),
						series.content.title,
					)}
					requiresNetwork
					onPress={togglePause}
				/>
			}
			onPress={() => navigation.navigate("EditTaskSeries", { seriesId: series.id })}
		/>
	)
})
