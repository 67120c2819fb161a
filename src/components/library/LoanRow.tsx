import { formatDate, getLocalDate, type Loan } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { BookCover } from "./BookCover"
import { DueDatePill } from "./DueDatePill"

/** A loan as its family sees it. */
export const LoanRow = memo(function LoanRow({ loan }: { loan: Loan }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()

	return (
		<ListRow
			leading={<BookCover book={loan} width={40} />}
			title={loan.title}
			subtitle={
				loan.returnedAt === null ? (
					<DueDatePill loan={loan} />
				) : (
					<Pill
						tone="green"
						icon="checkmark-circle"
						label={t("library.history.returned", {
							date: formatDate(getLocalDate(new Date(loan.returnedAt), loan.timeZone), language, "dayMonth"),
						})}
					/>
				)
			}
			onPress={() => navigation.navigate("BookDetail", { bookId: loan.bookId })}
		/>
	)
})
