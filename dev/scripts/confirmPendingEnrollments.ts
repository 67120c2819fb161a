import { enrollmentsCollection, queryStaffWithPermission } from "@najma/domain"
import type { ServerContext } from "../../functions/src/core/context"
import { callAsUser } from "../emulators/localServer"

/** Confirms every pending enrollment as its school's administrator, verifying each parent's email first. */
export async function confirmPendingEnrollments(context: ServerContext): Promise<void> {
	const { auth, database } = context
	for await (const enrollments of database.listPagesWhere(enrollmentsCollection, "status", "pending")) {
		for (const { childId, schoolId, parentId } of enrollments) {
			const [admin] = await database.list(queryStaffWithPermission(schoolId, "admin"))
			if (!admin) throw new Error(`schoolId=${schoolId} has no administrator`)
			await auth.updateUser(parentId, { emailVerified: true })
			await callAsUser(context, admin.id, "confirmEnrollment", { childId })
		}
	}
}
