import {
	BEHAVIOUR_KINDS,
	type BehaviourKind,
	behaviourNoteInputSchema,
	joinDetails,
	type Student,
} from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useController, useWatch } from "react-hook-form"
import { PresetGrid } from "../../components/academics/PresetGrid"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { GradeStudentsGate } from "../../components/school/GradeStudentsGate"
import { StudentChecklistField } from "../../components/school/StudentChecklistField"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

type Params = { grade: string; studentId?: string }

function BehaviourNoteForm({ grade, studentId, students }: Params & { students: Student[] }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: behaviourNoteInputSchema,
		defaultValues: { childIds: studentId ? [studentId] : [], kind: "positive", presetId: null, text: "" },
		async onSubmit(values) {
			const familyIds = students
				.filter(({ id }) => values.childIds.includes(id))
				.map(({ familyId }) => familyId)
			await callFunction("addBehaviourNotes", { ...values, requestId, grade, familyIds })
			showSuccessToast(t("academics.behaviour.sent"))
			navigation.goBack()
		},
	})
	const { control } = form
	const kind = useController({ control, name: "kind" })
	const preset = useController({ control, name: "presetId", rules: { deps: "text" } })
	const recipientCount = useWatch({ control, name: "childIds" }).length

	function selectKind(nextKind: BehaviourKind): void {
		kind.field.onChange(nextKind)
		form.setValue("presetId", null)
	}

	const submitLabel = joinDetails(
		t("academics.behaviour.submit"),
		recipientCount > 0 && t("common.students", { count: recipientCount }),
	)
	return (
		<FormScreen form={form} title={t("academics.behaviour.formTitle")} submitLabel={submitLabel}>
			<SegmentedTabs
				tabs={BEHAVIOUR_KINDS.map((value) => ({ value, label: t(`academics.behaviour.${value}`) }))}
				selectedValue={kind.field.value}
				onSelect={selectKind}
			/>
			<PresetGrid kind={kind.field.value} selectedId={preset.field.value} onSelect={preset.field.onChange} />

			<TextField control={control} name="text" label={t("academics.behaviour.text")} multiline />
			<StudentChecklistField
				form={form}
				name="childIds"
				label={t("academics.behaviour.recipients")}
				students={students}
			/>
		</FormScreen>
	)
}

export function BehaviourNoteScreen({ route }: StaticScreenProps<Params>): ReactElement {
	const { t } = useLocale()
	return (
		<GradeStudentsGate title={t("academics.behaviour.formTitle")} grade={route.params.grade}>
			{(students) => <BehaviourNoteForm {...route.params} students={students} />}
		</GradeStudentsGate>
	)
}
