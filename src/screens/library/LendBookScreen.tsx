import { booksCollection, type Student } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { BookRow } from "../../components/library/BookRow"
import { LoanForm } from "../../components/library/LoanForm"
import { StudentSearch } from "../../components/school/StudentSearch"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { combineResults, useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function LendBookScreen({ route }: StaticScreenProps<{ bookId: string }>): ReactElement {
	const { t } = useLocale()
	const [student, setStudent] = useState<Student | null>(null)
	const result = combineResults({
		book: useLiveDocument(booksCollection, route.params.bookId),
		school: useStaffSchool(),
	})

	return (
		<QueryScreen title={t("library.lend.title")} result={result}>
			{({ book, school }) =>
				student ? (
					<LoanForm
						book={book}
						student={student}
						timeZone={school.timeZone}
						onChangeStudent={() => setStudent(null)}
					/>
				) : (
					<Screen title={t("library.lend.title")}>
						<RowGroup>
							<BookRow book={book} />
						</RowGroup>
						<StudentSearch onSelect={setStudent} />
					</Screen>
				)
			}
		</QueryScreen>
	)
}
