import {
	childrenCollection,
	familiesCollection,
	formatDate,
	getFirstName,
	type Loan,
	type LoanNotificationKind,
	notificationKinds,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"

/** Notifies the recipients of `kind`. An open loan outlives a deleted child, and then nobody is notified. */
export async function notifyAboutLoan(
	transaction: Transaction,
	kind: LoanNotificationKind,
	loan: Loan,
): Promise<void> {
	const [child, family] = await Promise.all([
		transaction.find(childrenCollection, loan.childId),
		transaction.find(familiesCollection, loan.familyId),
	])
	if (!child || !family) return

	const userIdsByRole = { parent: [family.ownerId], guardian: family.guardianIds, child: [child.id] }
	const userIds = notificationKinds[kind].recipients.flatMap((role) => userIdsByRole[role])
	notifyUsers(transaction, userIds, {
		kind,
		childId: child.id,
		renderText: (t, language) => ({
			title: t(`library.notifications.${kind}.title`, { name: getFirstName(child.name) }),
			body: t(`library.notifications.${kind}.body`, {
				title: loan.title,
				date: formatDate(loan.dueDate, language, "weekdayDayMonth"),
			}),
		}),
	})
}
