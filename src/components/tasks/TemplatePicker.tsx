import { getTaskTemplates, type TaskTemplate } from "@najma/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import type { TaskFormState } from "../../hooks/tasks/useTaskForm"
import { useLocale } from "../../hooks/useLocale"
import { type Suggestion, SuggestionRow } from "../rewards/SuggestionRow"

export function TemplatePicker({ form, age }: { form: TaskFormState; age: number }): ReactElement {
	const { t } = useLocale()
	const title = useWatch({ control: form.control, name: "title" })

	function buildSuggestion({ name, illustration, starCount }: TaskTemplate): Suggestion {
		return { name: t(`tasks.templates.${name}`), illustration, starCount }
	}

	function applyTemplate({ name, illustration, starCount }: Suggestion): void {
		form.setValue("title", name, { shouldValidate: true })
		form.setValue("illustration", illustration)
		form.setValue("reward.starCount", String(starCount), { shouldValidate: true })
	}

	return (
		<SuggestionRow
			label={t("tasks.form.ideas", { age })}
			suggestions={getTaskTemplates(age).map(buildSuggestion)}
			selectedName={title}
			onSelect={applyTemplate}
		/>
	)
}
