import { addDays, MAX_DUE_DAYS_AHEAD } from "@najma/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import type { TaskFormState, TaskFormValues } from "../../hooks/tasks/useTaskForm"
import { useLocale } from "../../hooks/useLocale"
import { ChipField } from "../form/ChipField"
import { DateField } from "../form/DateField"
import { WeekdayField } from "../form/WeekdayField"

type Props = {
	form: TaskFormState
	today: string
	/** The repeat choices to offer; none for a single task that is being edited. */
	frequencies: TaskFormValues["repeat"]["frequency"][]
}

export function TaskScheduleFields({ form: { control }, today, frequencies }: Props): ReactElement {
	const { t } = useLocale()
	const frequency = useWatch({ control, name: "repeat.frequency" })
	return (
		<>
			<DateField
				control={control}
				name="dueDate"
				label={t(frequency === "once" ? "tasks.form.dueDate" : "tasks.form.startDate")}
				minimumDate={today}
				maximumDate={addDays(today, MAX_DUE_DAYS_AHEAD)}
			/>
			{frequencies.length > 0 && (
				<ChipField
					control={control}
					name="repeat.frequency"
					label={t("tasks.form.repeat")}
					options={frequencies.map((value) => ({ value, label: t(`tasks.form.frequency.${value}`) }))}
				/>
			)}
			{frequency === "weekly" && (
				<WeekdayField control={control} name="repeat.weekdays" label={t("tasks.form.weekdays")} />
			)}
		</>
	)
}
