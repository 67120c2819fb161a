import { addGradeNames, gradeNamesTextSchema } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import * as z from "zod"
import { useLocale } from "../../../hooks/useLocale"
import { useZodForm } from "../../../hooks/useZodForm"
import { Field } from "../../form/Field"
import { FormSheet } from "../../form/FormSheet"
import { TextField } from "../../form/TextField"
import { Button } from "../../ui/Button"
import { Card } from "../../ui/Card"
import { Row } from "../../ui/Layout"
import type { SchoolFieldsProps } from "./schoolForm"

const addGradesSchema = z.object({ names: gradeNamesTextSchema })

function AddGradesSheet({
	onAdd,
	onClose,
}: {
	onAdd: (names: string[]) => void
	onClose: () => void
}): ReactElement {
	const { t } = useLocale()
	const form = useZodForm({
		schema: addGradesSchema,
		defaultValues: { names: "" },
		onSubmit({ names }) {
			onAdd(names)
			onClose()
		},
	})
	return (
		<FormSheet
			form={form}
			title={t("school.fields.addGrades")}
			submitLabel={t("common.add")}
			requiresNetwork={false}
			onClose={onClose}
		>
			<TextField
				control={form.control}
				name="names"
				label={t("school.fields.gradeNames")}
				hint={t("school.fields.gradeNamesHint")}
				autoCapitalize="characters"
				autoCorrect={false}
				autoFocus
				onSubmitEditing={form.submitForm}
			/>
		</FormSheet>
	)
}

export function GradesField({ form, label }: SchoolFieldsProps & { label?: string }): ReactElement {
	const { t } = useLocale()
	const { field, fieldState } = useController({ control: form.control, name: "grades" })
	const [isAdding, setIsAdding] = useState(false)
	const grades = field.value

	return (
		<Field label={label} error={fieldState.error?.message}>
			<Card>
				<Row wrap gap="sm">
					{grades.map((grade) => (
						<Button
							key={grade}
							label={grade}
							accessibilityLabel={t("school.fields.removeGrade", { grade })}
							icon="close"
							variant="muted"
							size="small"
							onPress={() => field.onChange(grades.filter((name) => name !== grade))}
						/>
					))}
					<Button
						label={t("school.fields.addGrades")}
						icon="add"
						variant="secondary"
						size="small"
						onPress={() => setIsAdding(true)}
					/>
				</Row>
			</Card>
			{isAdding && (
				<AddGradesSheet
					onAdd={(names) => field.onChange(addGradeNames(grades, names))}
					onClose={() => setIsAdding(false)}
				/>
			)}
		</Field>
	)
}
