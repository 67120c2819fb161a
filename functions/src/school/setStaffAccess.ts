import {
	type HandlerInput,
	isPendingStaff,
	PERMISSIONS,
	schoolsCollection,
	usersCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { runLifecycleHooks } from "../lifecycle"
import { notifyUsers } from "../notifications/notifyUsers"
import { requireSchoolGrade, requireVerifiedEmail } from "./guards"
import { requireAnotherAdmin } from "./staff"

/** Sets a staff member's permissions and grades. For someone who is waiting, this is the approval. */
export async function setStaffAccess(
	input: HandlerInput<"setStaffAccess">,
	context: StaffContext,
): Promise<void> {
	const { auth, caller, database } = context
	const permissions = PERMISSIONS.filter((permission) => input.permissions.includes(permission))
	const requestedGrades = permissions.includes("teacher") ? input.grades : []

	const updatedMember = await database.runTransaction(async (transaction) => {
		const [member, school] = await Promise.all([
			getSchoolDocument(transaction, caller, usersCollection, input.userId),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		for (const grade of requestedGrades) requireSchoolGrade(school, grade)
		const grades = school.grades.filter((grade) => requestedGrades.includes(grade))
		if (!permissions.includes("admin")) await requireAnotherAdmin(transaction, member)

		if (isPendingStaff(member)) {
			await requireVerifiedEmail(auth, member.id, member)
			notifyUsers(transaction, [member.id], {
				kind: "staffAccessChanged",
				renderText: (t, language) => ({
					title: t("school.notifications.staffApprovedTitle"),
					body: t("school.notifications.staffApprovedBody", { school: school.name[language] }),
				}),
			})
		}
		transaction.update(usersCollection, member.id, { permissions, grades })
		return { ...member, permissions, grades }
	})
	await runLifecycleHooks("onUserUpdate", context, updatedMember)
}
