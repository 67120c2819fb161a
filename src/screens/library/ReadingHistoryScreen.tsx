import { type Child, formatDate, getLocalDate, type Loan, queryChildReturnedLoans } from "@najma/domain"
import type { ReactElement } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { LoanRow } from "../../components/library/LoanRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function ReadingHistory({ child }: { child: Child }): ReactElement {
	const { t, language } = useLocale()
	const result = usePagedQuery(queryChildReturnedLoans(child.familyId, child.id))

	function formatReturnMonth({ returnedAt, borrowedAt, timeZone }: Loan): string {
		return formatDate(getLocalDate(new Date(returnedAt ?? borrowedAt), timeZone), language, "monthYear")
	}

	return (
		<Screen title={t("library.history.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={<ChildPicker />}
				getSectionTitle={formatReturnMonth}
				renderRow={(loan) => <LoanRow loan={loan} />}
				empty={
					<EmptyState
						illustration="openBook"
						satellites={["rocket", "castle", "worldMap"]}
						title={t("library.history.emptyTitle")}
						message={t("library.history.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function ReadingHistoryScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("library.history.title")}>
			{(child) => <ReadingHistory child={child} />}
		</SelectedChildGate>
	)
}
