import type { Student } from "@najma/domain"
import { memo, type ReactElement, useCallback } from "react"
import { type FieldPathByValue, type FieldValues, useController } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import type { ZodForm } from "../../hooks/useZodForm"
import { Field } from "../form/Field"
import { Avatar } from "../ui/Avatar"
import { CheckRow } from "../ui/CheckRow"
import { Column } from "../ui/Layout"
import { RowGroup } from "../ui/RowGroup"
import { IconTile } from "../ui/Tile"

type RowProps = {
	student: Student
	isChecked: boolean
	onChange: (studentId: string, isChecked: boolean) => void
}

const StudentCheckRow = memo(function StudentCheckRow({
	student,
	isChecked,
	onChange,
}: RowProps): ReactElement {
	return (
		<CheckRow
			label={student.name}
			leading={<Avatar person={student} size={40} />}
			isChecked={isChecked}
			onChange={() => onChange(student.id, !isChecked)}
		/>
	)
})

type Props<Input extends FieldValues, Output> = {
	form: ZodForm<Input, Output>
	name: FieldPathByValue<Input, string[]>
	label: string
	hint?: string
	students: Student[]
}

/** Holds the ids of the checked students, in the order of `students`. */
export function StudentChecklistField<Input extends FieldValues, Output>({
	form: { control, getValues },
	name,
	label,
	hint,
	students,
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	const {
		field: { value, onChange },
		fieldState: { error },
	} = useController({ control, name })
	const checkedIds: string[] = value

	const setStudentChecked = useCallback(
		(studentId: string, isChecked: boolean) => {
			const previousIds: string[] = getValues(name)
			onChange(
				students
					.map(({ id }) => id)
					.filter((id) => (id === studentId ? isChecked : previousIds.includes(id))),
			)
		},
		[getValues, name, onChange, students],
	)

	return (
		<Column gap="xs">
			{/* The list can be longer than the screen, so its error goes above it. */}
			<Field label={label} hint={hint} error={error?.message}>
				{null}
			</Field>
			<RowGroup>
				<CheckRow
					label={t("school.students.everyone")}
					description={t("common.students", { count: students.length })}
					leading={<IconTile name="people" tone="pink" />}
					isChecked={students.every(({ id }) => checkedIds.includes(id))}
					onChange={(isChecked) => onChange(isChecked ? students.map(({ id }) => id) : [])}
				/>
				{students.map((student) => (
					<StudentCheckRow
						key={student.id}
						student={student}
						isChecked={checkedIds.includes(student.id)}
						onChange={setStudentChecked}
					/>
				))}
			</RowGroup>
		</Column>
	)
}
