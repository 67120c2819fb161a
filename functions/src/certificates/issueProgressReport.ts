import { buildProgressReportWording, type Child, type ProgressReportFigures } from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { issueFamilyDocument } from "./issueFamilyDocument"

/** Issues a child's monthly report, at most once per month, in the caller's transaction. */
export function issueProgressReport(
	transaction: Transaction,
	child: Child,
	figures: ProgressReportFigures,
): Promise<void> {
	const wording = buildProgressReportWording(figures, child.currency)
	return issueFamilyDocument(transaction, child, `progress_${figures.month}`, wording)
}
