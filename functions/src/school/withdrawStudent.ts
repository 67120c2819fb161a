import { type HandlerInput, studentsCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { leaveSchool } from "./enrollment"
import { notifyEnrollmentChange } from "./notifyEnrollmentChange"

export async function withdrawStudent(
	{ childId }: HandlerInput<"withdrawStudent">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		await getSchoolDocument(transaction, caller, studentsCollection, childId)
		await leaveSchool(transaction, childId)
		await notifyEnrollmentChange(transaction, childId, "withdrawn")
	})
}
