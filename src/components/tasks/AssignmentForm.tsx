import {
	addDays,
	type Assignment,
	type IllustrationName,
	MAX_DUE_DAYS_AHEAD,
	type TaskContent,
	taskFieldsSchema,
} from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useZodForm } from "../../hooks/useZodForm"
import { DateField } from "../form/DateField"
import { FormScreen } from "../form/FormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { TextField } from "../form/TextField"

export type AssignmentFields = TaskContent & { dueDate: string }

type Props = {
	title: string
	submitLabel: string
	timeZone: string
	/** Omitted for a new assignment. */
	assignment?: Assignment
	onSave: (fields: AssignmentFields) => Promise<void>
}

const ASSIGNMENT_ILLUSTRATIONS: IllustrationName[] = [
	"notebook",
	"abacus",
	"openBook",
	"pencil",
	"microscope",
	"globeShowingEuropeAfrica",
	"artistPalette",
	"mosque",
	"laptop",
	"seedling",
	"musicalNotes",
]

export function AssignmentForm({ title, submitLabel, timeZone, assignment, onSave }: Props): ReactElement {
	const { t } = useLocale()
	const today = useToday(timeZone)
	const form = useZodForm({
		schema: taskFieldsSchema,
		defaultValues: assignment ?? {
			title: "",
			instructions: "",
			illustration: "notebook",
			dueDate: addDays(today, 1),
		},
		syncsDefaultValues: assignment !== undefined,
		onSubmit: onSave,
		fieldsByErrorCode: { "task-date-past": "dueDate", "task-date-too-far": "dueDate" },
	})
	const { control } = form

	return (
		<FormScreen title={title} form={form} submitLabel={submitLabel}>
			<TextField
				control={control}
				name="title"
				label={t("tasks.form.title")}
				placeholder={t("tasks.assignments.titlePlaceholder")}
			/>
			<TextField control={control} name="instructions" label={t("tasks.form.instructions")} multiline />
			<DateField
				control={control}
				name="dueDate"
				label={t("tasks.form.dueDate")}
				minimumDate={today}
				maximumDate={addDays(today, MAX_DUE_DAYS_AHEAD)}
			/>
			<IllustrationField control={control} name="illustration" options={ASSIGNMENT_ILLUSTRATIONS} />
		</FormScreen>
	)
}
