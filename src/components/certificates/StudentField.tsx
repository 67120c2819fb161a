import type { Student } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { useLocale } from "../../hooks/useLocale"
import { Field, type FieldBinding } from "../form/Field"
import { SelectBox } from "../form/SelectBox"
import { Avatar } from "../ui/Avatar"
import { CheckRow } from "../ui/CheckRow"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & { students: Student[] }

/** Selects one student's id. */
export function StudentField<Input extends FieldValues, Output>({
	control,
	name,
	students,
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	const { field, fieldState } = useController({ control, name })
	const [isPicking, setIsPicking] = useState(false)
	const label = t("certificates.upload.student")
	const selectedStudent = students.find(({ id }) => id === field.value)

	function selectStudent(studentId: string): void {
		field.onChange(studentId)
		setIsPicking(false)
	}

	return (
		<Field label={label} error={fieldState.error?.message}>
			<SelectBox
				label={label}
				valueText={selectedStudent?.name ?? null}
				placeholder={t("certificates.upload.chooseStudent")}
				hasError={fieldState.invalid}
				onPress={() => setIsPicking(true)}
			/>
			<Sheet
				isVisible={isPicking}
				title={t("certificates.upload.chooseStudent")}
				onClose={() => setIsPicking(false)}
			>
				<RowGroup variant="muted">
					{students.map((student) => (
						<CheckRow
							key={student.id}
							role="radio"
							label={student.name}
							leading={<Avatar person={student} size={40} />}
							isChecked={student === selectedStudent}
							onChange={() => selectStudent(student.id)}
						/>
					))}
				</RowGroup>
			</Sheet>
		</Field>
	)
}
