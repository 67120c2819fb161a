import { getTaskTemplates, type TaskTemplate } from "@najma/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import type { TaskFormState } from "../../hooks/tasks/useTaskForm"
import { useLocale } from "../../hooks/useLocale"
import { Field } from "../form/Field"
import { AppText } from "../ui/AppText"
import { ScrollRow } from "../ui/Chip"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"

export function TemplatePicker({ form, age }: { form: TaskFormState; age: number }): ReactElement {
	const { t } = useLocale()
	const currentTitle = useWatch({ control: form.control, name: "title" })

	function applyTemplate(title: string, { illustration, starCount }: TaskTemplate): void {
		form.setValue("title", title, { shouldValidate: true })
		form.setValue("illustration", illustration)
		form.setValue("reward.starCount", String(starCount), { shouldValidate: true })
	}

	return (
		<Field label={t("tasks.form.ideas", { age })}>
			<ScrollRow>
				{getTaskTemplates(age).map((template) => {
					const title = t(`tasks.templates.${template.name}`)
					return (
						<Touchable
							key={template.name}
							aria-label={title}
							aria-selected={title === currentTitle}
							onPress={() => applyTemplate(title, template)}
							style={[styles.card, title === currentTitle && styles.selected]}
						>
							<IllustrationTile name={template.illustration} />
							<AppText bold size="caption" align="center" numberOfLines={2}>
								{title}
							</AppText>
						</Touchable>
					)
				})}
			</ScrollRow>
		</Field>
	)
}

const styles = StyleSheet.create({
	card: {
		width: 98,
		alignItems: "center",
		gap: theme.spacing.xs,
		padding: theme.spacing.sm,
		borderWidth: 2,
		borderColor: theme.colors.surface,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent, backgroundColor: theme.tones.pink.fill },
})
