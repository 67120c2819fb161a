import { type AbsenceNote, describeAbsence, type Student } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"

type Props = {
	student: Student
	absenceNote: AbsenceNote | null
	trailing?: ReactNode
	action?: ReactNode
	onPress?: () => void
}

export function RosterRow({ student, absenceNote, ...rowProps }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<ListRow
			{...rowProps}
			title={student.name}
			leading={<Avatar person={student} />}
			subtitle={
				absenceNote && (
					<AppText size="small" color="textSecondary" numberOfLines={4}>
						{t("academics.attendance.parentNote", { text: describeAbsence(absenceNote, t) })}
					</AppText>
				)
			}
		/>
	)
}
