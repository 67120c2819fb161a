import {
	joinCodesCollection,
	queryPendingEnrollments,
	querySchoolPayoutRequests,
	querySchoolStaff,
	queryStudentsByName,
	type StaffUser,
	usersCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { requireAnotherAdmin } from "../school/staff"
import { finishMemberRemoval, recordMemberRemoval } from "./memberRemovals"

async function canCloseSchool(transaction: Transaction, { schoolId }: StaffUser): Promise<boolean> {
	const [staff, ...dependentRecords] = await Promise.all([
		transaction.list({ ...querySchoolStaff(schoolId), limit: 2 }),
		transaction.list({ ...queryStudentsByName(schoolId, null), limit: 1 }),
		transaction.list({ ...queryPendingEnrollments(schoolId, null), limit: 1 }),
		transaction.list({ ...querySchoolPayoutRequests(schoolId), limit: 1 }),
	])
	return staff.length === 1 && dependentRecords.flat().length === 0
}

/** The last administrator can leave only a school with no other member or open request. Its join code is then deleted. */
export async function endStaffMembership(context: ServerContext, member: StaffUser): Promise<void> {
	const removal = await context.database.runTransaction(async (transaction) => {
		if (await canCloseSchool(transaction, member)) transaction.delete(joinCodesCollection, member.schoolId)
		else await requireAnotherAdmin(transaction, member)
		// The profile keeps its schoolId, so that the caller's token stays valid for the retry of an interrupted deletion.
		transaction.update(usersCollection, member.id, { permissions: [] })
		return recordMemberRemoval(transaction, member)
	})
	await finishMemberRemoval(context, removal)
}
