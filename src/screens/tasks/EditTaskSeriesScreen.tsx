import { taskRepeatSchema, taskSeriesCollection } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { TaskForm } from "../../components/tasks/TaskForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useChildRecord } from "../../hooks/tasks/useChildRecord"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"

export function EditTaskSeriesScreen({ route }: StaticScreenProps<{ seriesId: string }>): ReactElement {
	const { seriesId } = route.params
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const title = t("tasks.series.editTitle")

	async function endSeries(): Promise<void> {
		await callFunction("endTaskSeries", { seriesId })
		showSuccessToast(t("tasks.series.ended"))
		navigation.goBack()
	}

	return (
		<QueryScreen title={title} result={useChildRecord(taskSeriesCollection, seriesId)}>
			{({ record: { content, reward, schedule }, child }) => (
				<TaskForm
					mode="editSeries"
					title={title}
					child={child}
					draft={{ content, reward, dueDate: schedule.startDate, repeat: schedule.repeat }}
					deletion={{
						label: t("tasks.series.end"),
						title: t("tasks.series.endTitle"),
						message: t("tasks.series.endMessage"),
						onDelete: endSeries,
					}}
					onSave={(values) =>
						callFunction("updateTaskSeries", {
							...values,
							seriesId,
							repeat: taskRepeatSchema.parse(values.repeat),
						})
					}
				/>
			)}
		</QueryScreen>
	)
}
