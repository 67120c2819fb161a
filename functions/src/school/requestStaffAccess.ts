import {
	AppError,
	type HandlerInput,
	MAX_STAFF_PER_SCHOOL,
	querySchoolStaff,
	usersCollection,
} from "@najma/domain"
import type { UserContext } from "../core/context"
import { notifyUsers } from "../notifications/notifyUsers"
import { getSchoolByJoinCode } from "./joinCodes"
import { requireNoSchool } from "./staff"

/** Attaches the caller to a school with no permission, which is how staff wait for approval. */
export async function requestStaffAccess(
	{ joinCode }: HandlerInput<"requestStaffAccess">,
	context: UserContext,
): Promise<void> {
	const school = await getSchoolByJoinCode(context, joinCode)
	await context.database.runTransaction(async (transaction) => {
		const [user, staff] = await Promise.all([
			transaction.get(usersCollection, context.caller.id),
			transaction.list(querySchoolStaff(school.id)),
		])
		if (user.schoolId === school.id) return
		requireNoSchool(user)
		if (staff.length >= MAX_STAFF_PER_SCHOOL) {
			throw new AppError("staff-full", `schoolId=${school.id} has ${staff.length} staff`, {
				limit: MAX_STAFF_PER_SCHOOL,
			})
		}

		transaction.update(usersCollection, user.id, { schoolId: school.id })
		const adminIds = staff.filter(({ permissions }) => permissions.includes("admin")).map(({ id }) => id)
		notifyUsers(transaction, adminIds, {
			kind: "staffRequested",
			namedIds: [user.id],
			linkParams: { userId: user.id },
			renderText: (t) => ({
				title: t("school.notifications.staffRequestedTitle"),
				body: t("school.notifications.staffRequestedBody", { name: user.name }),
			}),
		})
	})
}
