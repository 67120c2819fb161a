import type { Student } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"

type Props = { student: Student; onPress?: (student: Student) => void }

export const StudentRow = memo(function StudentRow({ student, onPress }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<ListRow
			title={student.name}
			subtitle={t("common.grade", { grade: student.grade })}
			leading={<Avatar person={student} />}
			onPress={onPress && (() => onPress(student))}
		/>
	)
})
