import { getRenewedDueDate, type Loan } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { StudentRecordRow } from "../school/StudentRecordRow"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { RowGroup } from "../ui/RowGroup"
import { ValueRow } from "../ui/ValueRow"

/** A loan's details and its renewal. It shows while mounted. */
export function RenewLoanSheet({ loan, onClose }: { loan: Loan; onClose: () => void }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { today, formatDay, formatInstantDay } = useDateFormat(loan.timeZone)
	const dueDate = getRenewedDueDate(loan.dueDate, today)

	async function renewLoan(): Promise<void> {
		await callFunction("renewLoan", { loanId: loan.id, dueDate })
		showSuccessToast(t("library.desk.renewed"))
	}

	return (
		<ConfirmSheet
			isVisible
			title={loan.title}
			message={loan.author}
			confirmLabel={t("library.desk.renew", { date: formatDay(dueDate) })}
			cancelLabel={t("common.close")}
			onConfirm={renewLoan}
			onClose={onClose}
		>
			<RowGroup variant="muted">
				<StudentRecordRow
					childId={loan.childId}
					renderSubtitle={(student) => t("common.grade", { grade: student?.grade ?? loan.grade })}
				/>
				<ValueRow label={t("library.desk.borrowedOn")} value={formatInstantDay(loan.borrowedAt)} />
				<ValueRow label={t("library.lend.dueDate")} value={formatDay(loan.dueDate)} />
			</RowGroup>
		</ConfirmSheet>
	)
}
