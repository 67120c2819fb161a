import { describeAbsence, type RosterEntry } from "@najma/domain"
import { memo, type ReactElement, type ReactNode } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"

type Props = { entry: RosterEntry; trailing?: ReactNode; action?: ReactNode; onPress?: () => void }

export const RosterRow = memo(function RosterRow({
	entry: { student, absenceNote },
	...rowProps
}: Props): ReactElement {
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
})
