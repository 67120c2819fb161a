import { operations, type School } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import * as z from "zod"
import { FormScreen } from "../../components/form/FormScreen"
import { SelectField } from "../../components/form/SelectField"
import { StudentChecklistField } from "../../components/school/StudentChecklistField"
import { EmptyState } from "../../components/ui/EmptyState"
import { Grid } from "../../components/ui/Grid"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { QueryView } from "../../components/ui/QueryView"
import { showSuccessToast } from "../../helpers/toasts"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

type Params = { grade?: string; studentId?: string }

const moveFormSchema = operations.moveStudents.input
	.extend({ sourceGrade: z.string() })
	.refine(({ grade, sourceGrade }) => grade !== sourceGrade, {
		path: ["grade"],
		error: "school.validation.sameGrade",
	})

function MoveStudentsForm({ school, ...params }: Params & { school: School }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: moveFormSchema,
		defaultValues: {
			sourceGrade: params.grade ?? school.grades[0],
			grade: "",
			childIds: params.studentId ? [params.studentId] : [],
		},
		async onSubmit({ childIds, grade }) {
			await callFunction("moveStudents", { childIds, grade })
			showSuccessToast(t("school.move.done", { grade }))
			navigation.goBack()
		},
	})
	const { control } = form
	const sourceGrade = useWatch({ control, name: "sourceGrade" })
	const students = useGradeStudents(sourceGrade)
	const options = school.grades.map((grade) => ({ value: grade, label: t("common.grade", { grade }) }))

	const emptyState = (
		<EmptyState
			isCompact
			illustration="backpack"
			title={t("school.move.emptyTitle", { grade: sourceGrade })}
			message={t("school.move.emptyMessage")}
		/>
	)

	return (
		<FormScreen form={form} title={t("school.move.title")} submitLabel={t("school.move.submit")}>
			<Grid columnCount={2}>
				<SelectField
					control={control}
					name="sourceGrade"
					label={t("school.move.from")}
					options={options}
					onSelect={() => form.setValue("childIds", [])}
				/>
				<SelectField control={control} name="grade" label={t("school.move.to")} options={options} />
			</Grid>
			<QueryView result={students} empty={emptyState}>
				{(rows) => (
					<StudentChecklistField
						form={form}
						name="childIds"
						label={t("school.students.title")}
						hint={t("school.move.hint")}
						students={rows}
					/>
				)}
			</QueryView>
		</FormScreen>
	)
}

export function MoveStudentsScreen({ route }: StaticScreenProps<Params | undefined>): ReactElement {
	const { t } = useLocale()
	return (
		<QueryScreen title={t("school.move.title")} result={useStaffSchool()}>
			{(school) => <MoveStudentsForm {...route.params} school={school} />}
		</QueryScreen>
	)
}
