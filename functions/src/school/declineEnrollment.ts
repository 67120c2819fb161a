import { childrenCollection, enrollmentsCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getManagedEnrollment, requirePendingEnrollment } from "./guards"
import { notifyEnrollmentChange } from "./notifyEnrollmentChange"

export async function declineEnrollment(
	{ childId, note }: HandlerInput<"declineEnrollment">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const enrollment = await getManagedEnrollment(transaction, caller, childId)
		if (enrollment.status === "declined") return
		requirePendingEnrollment(enrollment)

		transaction.update(enrollmentsCollection, childId, { status: "declined", declineNote: note })
		transaction.update(childrenCollection, childId, { enrollmentStatus: "declined" })
		await notifyEnrollmentChange(transaction, childId, "declined", note)
	})
}
