import { type HandlerInput, isPendingStaff, usersCollection } from "@najma/domain"
import { finishMemberRemoval, recordMemberRemoval } from "../auth/memberRemovals"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyUsers } from "../notifications/notifyUsers"
import { requireAnotherAdmin } from "./staff"

/** Removes a staff member or declines a request. The account stays, and can join another school. */
export async function removeStaff(
	{ userId }: HandlerInput<"removeStaff">,
	context: StaffContext,
): Promise<void> {
	const removal = await context.database.runTransaction(async (transaction) => {
		const member = await getSchoolDocument(transaction, context.caller, usersCollection, userId)
		await requireAnotherAdmin(transaction, member)
		transaction.update(usersCollection, userId, { schoolId: null, permissions: [], grades: [] })
		notifyUsers(transaction, [userId], {
			kind: "staffAccessChanged",
			renderText: (t) => ({
				title: t(
					isPendingStaff(member)
						? "school.notifications.staffDeclinedTitle"
						: "school.notifications.staffRemovedTitle",
				),
				body: t("school.notifications.staffRemovedBody"),
			}),
		})
		return recordMemberRemoval(transaction, member)
	})
	await finishMemberRemoval(context, removal)
}
