import type { School } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { Field } from "../../components/form/Field"
import { GradeChips } from "../../components/school/GradePicker"
import { NoStudentsState } from "../../components/school/NoStudentsState"
import { StudentChecklist } from "../../components/school/StudentChecklist"
import { Button } from "../../components/ui/Button"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { showSuccessToast } from "../../helpers/toasts"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"

type Params = { grade?: string; studentId?: string }

function MoveStudentsForm({ school, grade, studentId }: Params & { school: School }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [sourceGrade, setSourceGrade] = useState(grade ?? school.grades[0] ?? null)
	const [targetGrade, setTargetGrade] = useState<string | null>(null)
	const [childIds, setChildIds] = useState(studentId ? [studentId] : [])
	const students = useGradeStudents(sourceGrade)
	const targetGrades = school.grades.filter((name) => name !== sourceGrade)

	function selectSourceGrade(nextGrade: string): void {
		setSourceGrade(nextGrade)
		setChildIds([])
		if (nextGrade === targetGrade) setTargetGrade(null)
	}

	async function moveStudents(toGrade: string): Promise<void> {
		await callFunction("moveStudents", { childIds, grade: toGrade })
		showSuccessToast(t("school.move.done", { grade: toGrade }))
		navigation.goBack()
	}

	const moveButton = (
		<Button
			label={
				targetGrade === null ? t("school.move.chooseTarget") : t("school.move.submit", { grade: targetGrade })
			}
			detail={t("common.students", { count: childIds.length })}
			disabled={targetGrade === null || childIds.length === 0}
			requiresNetwork
			onPress={() => targetGrade && moveStudents(targetGrade)}
		/>
	)
	return (
		<Screen title={t("school.move.title")} footer={moveButton}>
			<Field label={t("school.move.from")}>
				<GradeChips grades={school.grades} selectedGrade={sourceGrade} onSelect={selectSourceGrade} />
			</Field>
			<Field
				label={t("school.move.to")}
				hint={targetGrades.length === 0 ? t("school.move.noOtherGrade") : undefined}
			>
				<GradeChips grades={targetGrades} selectedGrade={targetGrade} onSelect={setTargetGrade} />
			</Field>
			<QueryView result={students} empty={<NoStudentsState school={school} />}>
				{(rows) => <StudentChecklist students={rows} selectedIds={childIds} onChange={setChildIds} />}
			</QueryView>
		</Screen>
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
