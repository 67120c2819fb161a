import { type HandlerInput, schoolsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requestEnrollment } from "../school/enrollment"

/** Sends a declined request to the same school again. In any other status it does nothing, so a retry is safe. */
export function resendEnrollment(
	{ childId, grade }: HandlerInput<"resendEnrollment">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const child = await getFamilyChild(transaction, caller, childId)
		if (child.enrollmentStatus !== "declined") return
		const school = await transaction.get(schoolsCollection, child.schoolId)
		await requestEnrollment(transaction, childId, school, grade)
	})
}
