import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { AssessmentForm } from "../../components/academics/AssessmentForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

type Params = { grade: string; termId: string; subjectId: string }

export function NewAssessmentScreen({ route }: StaticScreenProps<Params>): ReactElement {
	const { t } = useLocale()
	const result = combineResults({ school: useStaffSchool(), students: useGradeStudents(route.params.grade) })
	return (
		<QueryScreen title={t("academics.marks.add")} result={result}>
			{(data) => (
				<AssessmentForm
					{...data}
					assessment={{ ...route.params, id: null, title: "", maxScore: 10 }}
					marks={[]}
				/>
			)}
		</QueryScreen>
	)
}
