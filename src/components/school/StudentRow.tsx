import type { Student } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"

export function StudentRow({ student, onPress }: { student: Student; onPress?: () => void }): ReactElement {
	const { t } = useLocale()
	return (
		<ListRow
			title={student.name}
			subtitle={t("common.grade", { grade: student.grade })}
			leading={<Avatar person={student} />}
			onPress={onPress}
		/>
	)
}
