import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requestEnrollment } from "../school/enrollment"
import { getSchoolByJoinCode } from "../school/joinCodes"

export async function changeSchool(
	{ childId, joinCode, grade }: HandlerInput<"changeSchool">,
	context: FamilyContext,
): Promise<void> {
	const school = await getSchoolByJoinCode(context, joinCode)
	await context.database.runTransaction(async (transaction) => {
		const child = await getFamilyChild(transaction, context.caller, childId)
		const isRetry =
			child.enrollmentStatus === "pending" && child.schoolId === school.id && child.grade === grade
		if (isRetry) return
		await requestEnrollment(transaction, child.id, school, grade)
	})
}
