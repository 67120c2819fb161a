import { type Loan, queryOverdueLoans, querySchoolOpenLoans, type School } from "@najma/domain"
import { type ReactElement, type ReactNode, useState } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { EmptyState } from "../ui/EmptyState"
import { PagedList } from "../ui/PagedList"
import { DeskLoanRow } from "./DeskLoanRow"
import { RenewLoanSheet } from "./RenewLoanSheet"

type Props = { school: School; filter: "open" | "overdue"; header: ReactNode }

/** The school's open loans, earliest due date first. It scrolls itself. */
export function DeskLoanList({ school, filter, header }: Props): ReactElement {
	const { t } = useLocale()
	const today = useToday(school.timeZone)
	const result = usePagedQuery(
		filter === "overdue" ? queryOverdueLoans(school.id, today) : querySchoolOpenLoans(school.id),
	)
	const [selectedLoan, setSelectedLoan] = useState<Loan | null>(null)

	return (
		<>
			<PagedList
				result={result}
				header={header}
				renderRow={(loan) => <DeskLoanRow loan={loan} onSelect={setSelectedLoan} />}
				empty={
					<EmptyState
						illustration="books"
						satellites={["checkMarkButton", "sparkles"]}
						title={t(`library.desk.${filter}EmptyTitle`)}
						message={t(`library.desk.${filter}EmptyMessage`)}
					/>
				}
			/>
			{selectedLoan && <RenewLoanSheet loan={selectedLoan} onClose={() => setSelectedLoan(null)} />}
		</>
	)
}
