import { type Book, type Loan, queryBookOpenLoans } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { IconButton } from "../ui/IconButton"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { BookSummary } from "./BookSummary"
import { DeskLoanRow } from "./DeskLoanRow"
import { RenewLoanSheet } from "./RenewLoanSheet"

function BookLoans({ book }: { book: Book }): ReactElement {
	const result = useLiveQuery(queryBookOpenLoans(book.schoolId, book.id))
	const [selectedLoan, setSelectedLoan] = useState<Loan | null>(null)
	return (
		<>
			<QueryView isCompact result={result} empty={null}>
				{(loans) => (
					<RowGroup>
						{loans.map((loan) => (
							<DeskLoanRow key={loan.id} loan={loan} onSelect={setSelectedLoan} />
						))}
					</RowGroup>
				)}
			</QueryView>
			{selectedLoan && <RenewLoanSheet loan={selectedLoan} onClose={() => setSelectedLoan(null)} />}
		</>
	)
}

export function DeskBookDetail({ book }: { book: Book }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { id: bookId, isArchived } = book

	async function toggleArchived(): Promise<void> {
		await callFunction("setBookArchived", { bookId, isArchived: !isArchived })
		showSuccessToast(t(isArchived ? "library.desk.restored" : "library.desk.archived"))
	}

	const footer = isArchived ? (
		<Button label={t("library.desk.restore")} requiresNetwork onPress={toggleArchived} />
	) : (
		book.available && (
			<Button label={t("library.desk.lend")} onPress={() => navigation.navigate("LendBook", { bookId })} />
		)
	)

	return (
		<Screen
			title={t("library.book.title")}
			headerActions={
				<IconButton
					icon="create-outline"
					accessibilityLabel={t("library.form.editTitle")}
					onPress={() => navigation.navigate("EditBook", { bookId })}
				/>
			}
			footer={footer}
		>
			<BookSummary book={book}>{book.lentCount > 0 && <BookLoans book={book} />}</BookSummary>
			{!isArchived && (
				<Button
					label={t("library.desk.archive")}
					icon="archive-outline"
					variant="dangerLink"
					requiresNetwork
					onPress={toggleArchived}
				/>
			)}
		</Screen>
	)
}
