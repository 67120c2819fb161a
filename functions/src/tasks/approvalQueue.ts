import {
	type Approval,
	type ApprovalKind,
	approvalsCollection,
	childrenCollection,
	queryUnreadSubjectNotifications,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { getRecordSubjectId, type QuotedRecord } from "../notifications/quotedRecords"

type ApprovalSubject = Pick<Approval, "kind" | "refId" | "childId">

function getApprovalId({ kind, refId }: Pick<Approval, "kind" | "refId">): string {
	return `${kind}_${refId}`
}

async function changeApprovalCount(
	transaction: Transaction,
	childId: string,
	kind: ApprovalKind,
	delta: 1 | -1,
): Promise<void> {
	const { approvalCounts } = await transaction.get(childrenCollection, childId)
	transaction.update(childrenCollection, childId, {
		approvalCounts: { ...approvalCounts, [kind]: approvalCounts[kind] + delta },
	})
}

/** Adds a row to the family's queue. Call it in the transaction in which the subject starts to wait. */
export async function enqueueApproval(
	transaction: Transaction,
	approval: Omit<Approval, "id" | "createdAt"> & { createdAt?: string },
): Promise<void> {
	transaction.set(approvalsCollection, {
		...approval,
		id: getApprovalId(approval),
		createdAt: approval.createdAt ?? transaction.now.toISOString(),
	})
	await changeApprovalCount(transaction, approval.childId, approval.kind, 1)
}

/** Removes a row. Call it once, in the transaction in which the subject stops waiting. */
export async function dequeueApproval(transaction: Transaction, subject: ApprovalSubject): Promise<void> {
	transaction.delete(approvalsCollection, getApprovalId(subject))
	await changeApprovalCount(transaction, subject.childId, subject.kind, -1)
}

/** Returns the `quotedRecord` of the notifications that announce a new row. */
export function getApprovalRecord(kind: ApprovalKind, refId: string): QuotedRecord {
	return { collection: approvalsCollection, id: getApprovalId({ kind, refId }) }
}

/** Marks a deleted row's notifications as read. A later request reuses the row's id, so `createdAt` must match too. */
export function markApprovalNotificationsRead(
	{ clock, database }: ServerContext,
	{ kind, refId, createdAt }: Approval,
): Promise<void> {
	const subjectId = getRecordSubjectId(getApprovalRecord(kind, refId))
	const readAt = clock.getNow().toISOString()
	return database.updateMatches(queryUnreadSubjectNotifications(subjectId, createdAt), () => ({ readAt }))
}
