import { type Student, studentsCollection } from "@najma/domain"
import type { ComponentProps, ReactElement, ReactNode } from "react"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { IconTile } from "../ui/Tile"

type Props = Pick<ComponentProps<typeof ListRow>, "trailing" | "action" | "onPress"> & {
	childId: string
	/** `student` is undefined while it loads, and once the child has left the school. */
	renderSubtitle: (student: Student | undefined) => ReactNode
}

/** A staff list's row for a record that stores only the child's id. It reads the current name and photo. */
export function StudentRecordRow({ childId, renderSubtitle, ...rowProps }: Props): ReactElement {
	const { t } = useLocale()
	const { data: student, error } = useLiveDocument(studentsCollection, childId)
	return (
		<ListRow
			{...rowProps}
			leading={
				student ? <Avatar person={student} size={48} /> : <IconTile name="person" tone="neutral" size={48} />
			}
			title={student?.name ?? t(error?.code === "not-found" ? "school.students.former" : "common.loading")}
			subtitle={renderSubtitle(student)}
		/>
	)
}
