import {
	buildStudent,
	type HandlerInput,
	isSameName,
	type OperationOutput,
	queryEnrolledChildrenBornOn,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getManagedEnrollment } from "./guards"

/** Returns what staff must know before confirming, and cannot read themselves. */
export async function getEnrollmentChecks(
	{ childId }: HandlerInput<"getEnrollmentChecks">,
	{ auth, caller, database }: StaffContext,
): Promise<OperationOutput<"getEnrollmentChecks">> {
	const { parentId, child } = await getManagedEnrollment(database, caller, childId)
	const [parentAccount, children] = await Promise.all([
		auth.getUser(parentId),
		database.list(queryEnrolledChildrenBornOn(caller.schoolId, child.birthDate)),
	])
	return {
		isEmailVerified: parentAccount.emailVerified,
		matchingStudents: children
			.filter(({ id, name }) => id !== childId && isSameName(name, child.name))
			.map(buildStudent),
	}
}
