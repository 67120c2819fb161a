import { type Book, getFirstName, queryChildOpenLoans } from "@najma/domain"
import type { ReactElement } from "react"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { Notice } from "../ui/Notice"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { SkeletonRows } from "../ui/Skeleton"
import { BookSummary } from "./BookSummary"
import { DueDatePill } from "./DueDatePill"

function BorrowingHint({ book }: { book: Book }): ReactElement {
	const { t } = useLocale()
	if (book.isArchived) return <Notice message={t("library.book.archived")} />
	if (book.available) return <Notice tone="green" icon="library" message={t("library.book.howToBorrow")} />
	return <Notice tone="orange" icon="time" message={t("library.book.allBorrowed")} />
}

export function FamilyBookDetail({ book }: { book: Book }): ReactElement {
	const { t } = useLocale()
	const { data: child } = useSelectedChild()
	const result = useLiveQuery(child ? queryChildOpenLoans(child.familyId, child.id) : null)
	const loan = result.data?.find(({ bookId }) => bookId === book.id)

	return (
		<Screen title={t("library.book.title")}>
			<BookSummary book={book}>
				<QueryView isCompact result={result} skeleton={<SkeletonRows rowCount={1} />}>
					{() =>
						child && loan ? (
							<RowGroup>
								<ListRow
									leading={<Avatar person={child} size={48} />}
									title={t("library.book.borrowedBy", { name: getFirstName(child.name) })}
									subtitle={<DueDatePill loan={loan} />}
								/>
							</RowGroup>
						) : (
							<BorrowingHint book={book} />
						)
					}
				</QueryView>
			</BookSummary>
		</Screen>
	)
}
