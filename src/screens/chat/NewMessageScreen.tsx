import { matchesSearchText, type Student } from "@najma/domain"
import { memo, type ReactElement, useState } from "react"
import { SearchBox } from "../../components/form/SearchBox"
import { GradePicker } from "../../components/school/GradePicker"
import { Avatar } from "../../components/ui/Avatar"
import { EmptyState } from "../../components/ui/EmptyState"
import { ListRow } from "../../components/ui/ListRow"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useOpenThread } from "../../hooks/chat/useOpenThread"
import { useGradeStudents } from "../../hooks/school/useGradeStudents"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

const RecipientStudentRow = memo(function RecipientStudentRow({
	student,
}: {
	student: Student
}): ReactElement {
	const openThread = useOpenThread()
	return (
		<ListRow
			title={student.name}
			leading={<Avatar person={student} />}
			onPress={() => openThread({ childId: student.id })}
		/>
	)
})

export function NewMessageScreen(): ReactElement {
	const { t } = useLocale()
	const { grades } = useStaffUser()
	const [selectedGrade, setSelectedGrade] = useState(grades[0] ?? null)
	const [searchText, setSearchText] = useState("")
	const result = mapResult(useGradeStudents(selectedGrade), (students) =>
		students.filter(({ name }) => matchesSearchText(name, searchText)),
	)

	const emptyState = (
		<EmptyState
			illustration="backpack"
			satellites={["speechBalloon"]}
			title={t("chat.newMessage.emptyTitle")}
			message={t("chat.newMessage.emptyMessage")}
		/>
	)
	if (selectedGrade === null) return <Screen title={t("chat.newMessage.title")}>{emptyState}</Screen>

	return (
		<Screen title={t("chat.newMessage.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={
					<>
						<GradePicker grades={grades} selectedGrade={selectedGrade} onSelect={setSelectedGrade} />
						<SearchBox
							placeholder={t("chat.newMessage.search")}
							value={searchText}
							onChangeText={setSearchText}
						/>
					</>
				}
				renderRow={(student) => <RecipientStudentRow student={student} />}
				empty={emptyState}
			/>
		</Screen>
	)
}
