import { type HandlerInput, type VirtualClass, virtualClassesCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument, requireGradeAccess } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { notifyGrade } from "./eventNotifications"
import { requireOpenSlot } from "./timeSlots"

export async function cancelVirtualClass(
	{ classId }: HandlerInput<"cancelVirtualClass">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const virtualClass = await getSchoolDocument(transaction, caller, virtualClassesCollection, classId)
		requireGradeAccess(caller, virtualClass.grade)
		if (virtualClass.isCancelled) return
		requireOpenSlot(virtualClass, transaction.now)
		await markClassCancelled(transaction, virtualClass)
	})
}

export async function markClassCancelled(
	transaction: Transaction,
	virtualClass: VirtualClass,
): Promise<void> {
	transaction.update(virtualClassesCollection, virtualClass.id, { isCancelled: true, remindAt: null })
	await notifyGrade(transaction, "virtualClassCancelled", virtualClass)
}
