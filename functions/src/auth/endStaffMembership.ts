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
import { runLifecycleHooks } from "../lifecycle"
import { requireAnotherAdmin } from "../school/staff"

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
	await context.database.runTransaction(async (transaction) => {
		if (await canCloseSchool(transaction, member)) transaction.delete(joinCodesCollection, member.schoolId)
		else await requireAnotherAdmin(transaction, member)
		// The profile keeps its schoolId, so that an interrupted deletion runs the hooks for that school again.
		transaction.update(usersCollection, member.id, { permissions: [] })
	})
	await runLifecycleHooks("onMemberRemove", context, member)
}
