import { getQueryPrefix, matchesSearchText, queryStudentsByName, type Student } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDebouncedValue } from "../../hooks/useDebouncedValue"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { SearchBox } from "../form/SearchBox"
import { Button } from "../ui/Button"
import { EmptyState } from "../ui/EmptyState"
import { Column } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { StudentRow } from "./StudentRow"

/** Finds a student of the user's school by any part of their name. It belongs inside a view that scrolls. */
export function StudentSearch({ onSelect }: { onSelect: (student: Student) => void }): ReactElement {
	const { t } = useLocale()
	const [typedText, setTypedText] = useState("")
	const searchText = useDebouncedValue(typedText)
	const candidates = usePagedQuery(queryStudentsByName(useStaffUser().schoolId, getQueryPrefix(searchText)))
	const matches = mapResult(candidates, (rows) =>
		rows.filter(({ name }) => matchesSearchText(name, searchText)),
	)

	const emptyState = (
		<EmptyState
			isCompact
			illustration="magnifyingGlassTiltedLeft"
			title={t("school.students.noMatchTitle")}
			message={t("school.students.noMatchMessage")}
		/>
	)
	return (
		<Column gap="md">
			<SearchBox placeholder={t("school.students.search")} value={typedText} onChangeText={setTypedText} />
			<QueryView isCompact result={matches} empty={candidates.hasNextPage ? null : emptyState}>
				{(students) => (
					<RowGroup>
						{students.map((student) => (
							<StudentRow key={student.id} student={student} onPress={onSelect} />
						))}
					</RowGroup>
				)}
			</QueryView>
			{candidates.hasNextPage && (
				<Button label={t("common.showMore")} variant="link" onPress={candidates.loadNextPage} />
			)}
		</Column>
	)
}
