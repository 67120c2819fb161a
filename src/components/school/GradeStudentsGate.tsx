import type { Student } from "@najma/domain"
import type { ReactElement } from "react"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults } from "../../hooks/useLiveQuery"
import { QueryScreen } from "../ui/QueryScreen"
import { Screen } from "../ui/Screen"
import { NoStudentsState } from "./NoStudentsState"

type Props = {
	grade: string
	/** The title of the screen that shows until there are students. */
	title: string
	/** Renders the whole screen. */
	children: (students: Student[]) => ReactElement
}

export function GradeStudentsGate({ grade, title, children }: Props): ReactElement {
	const result = combineResults({ school: useStaffSchool(), students: useGradeStudents(grade) })
	return (
		<QueryScreen title={title} result={result}>
			{({ school, students }) =>
				students.length > 0 ? (
					children(students)
				) : (
					<Screen title={title}>
						<NoStudentsState school={school} />
					</Screen>
				)
			}
		</QueryScreen>
	)
}
