import type { Student } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { Icon } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"

type Props = { students: Student[]; isDone: boolean }
type RowProps = { student: Student; isDone: boolean }

const StudentRow = memo(function StudentRow({ student, isDone }: RowProps): ReactElement {
	return (
		<ListRow
			title={student.name}
			leading={<Avatar person={student} size={40} />}
			trailing={
				isDone ? (
					<Icon name="checkmark-circle" size={26} color="green" />
				) : (
					<Icon name="time-outline" size={26} color="inputBorder" />
				)
			}
		/>
	)
})

/** The students who have done an assignment, or those who have not. */
export function AssignmentStudents({ students, isDone }: Props): ReactElement | null {
	const { t } = useLocale()
	if (students.length === 0) return null
	return (
		<>
			<SectionHeader
				title={t(isDone ? "tasks.assignments.done" : "tasks.assignments.notDone")}
				caption={t("common.students", { count: students.length })}
			/>
			<RowGroup>
				{students.map((student) => (
					<StudentRow key={student.id} student={student} isDone={isDone} />
				))}
			</RowGroup>
		</>
	)
}
