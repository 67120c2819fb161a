import { assessmentsCollection, queryAssessmentMarks } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AssessmentForm } from "../../components/academics/AssessmentForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults, useLiveDocument, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function AssessmentScreen({ route }: StaticScreenProps<{ assessmentId: string }>): ReactElement {
	const { t } = useLocale()
	const assessment = useLiveDocument(assessmentsCollection, route.params.assessmentId)
	const storedAssessment = assessment.data
	const result = combineResults({
		assessment,
		school: useStaffSchool(),
		students: useGradeStudents(storedAssessment?.grade ?? null),
		marks: useLiveQuery(
			storedAssessment
				? queryAssessmentMarks(storedAssessment.schoolId, storedAssessment.grade, storedAssessment.id)
				: null,
		),
	})
	return (
		<QueryScreen title={t("academics.marks.edit")} result={result}>
			{(data) => <AssessmentForm {...data} />}
		</QueryScreen>
	)
}
