import { type HandlerInput, isPendingStaff, usersCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { runLifecycleHooks } from "../lifecycle"
import { notifyUsers } from "../notifications/notifyUsers"
import { requireAnotherAdmin } from "./staff"

/** Removes a staff member or declines a request. The account stays, and can join another school. */
export async function removeStaff(
	{ userId }: HandlerInput<"removeStaff">,
	context: StaffContext,
): Promise<void> {
	const removedMember = await context.database.runTransaction(async (transaction) => {
		const member = await getSchoolDocument(transaction, context.caller, usersCollection, userId)
		await requireAnotherAdmin(transaction, member)
		transaction.update(usersCollection, userId, { schoolId: null, permissions: [], grades: [] })
		return member
	})
	await runLifecycleHooks("onMemberRemove", context, removedMember)

	// Written last, because the hooks delete the member's notifications.
	await context.database.runTransaction((transaction) =>
		notifyUsers(transaction, [userId], {
			kind: "staffAccessChanged",
			renderText: (t) => ({
				title: t(
					isPendingStaff(removedMember)
						? "school.notifications.staffDeclinedTitle"
						: "school.notifications.staffRemovedTitle",
				),
				body: t("school.notifications.staffRemovedBody"),
			}),
		}),
	)
}
