import type { Student } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { CheckRow } from "../ui/CheckRow"
import { RowGroup } from "../ui/RowGroup"
import { IconTile } from "../ui/Tile"

type Props = { students: Student[]; selectedIds: string[]; onChange: (selectedIds: string[]) => void }

export function StudentChecklist({ students, selectedIds, onChange }: Props): ReactElement {
	const { t } = useLocale()
	const allIds = students.map(({ id }) => id)

	function setSelected(studentId: string, isSelected: boolean): void {
		onChange(allIds.filter((id) => (id === studentId ? isSelected : selectedIds.includes(id))))
	}

	return (
		<RowGroup>
			<CheckRow
				label={t("school.students.everyone")}
				description={t("common.students", { count: students.length })}
				leading={<IconTile name="people" tone="pink" />}
				isChecked={allIds.length > 0 && allIds.every((id) => selectedIds.includes(id))}
				onChange={(isChecked) => onChange(isChecked ? allIds : [])}
			/>
			{students.map((student) => (
				<CheckRow
					key={student.id}
					label={student.name}
					leading={<Avatar person={student} size={40} />}
					isChecked={selectedIds.includes(student.id)}
					onChange={(isChecked) => setSelected(student.id, isChecked)}
				/>
			))}
		</RowGroup>
	)
}
