import {
	buildStudent,
	type HandlerInput,
	isSameName,
	type OperationOutput,
	queryEnrolledChildrenBornOn,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getManagedEnrollment, hasVerifiedEmail } from "./guards"

/** Returns what staff must know before confirming, and cannot read themselves. */
export async function getEnrollmentChecks(
	{ childId }: HandlerInput<"getEnrollmentChecks">,
	{ auth, caller, database }: StaffContext,
): Promise<OperationOutput<"getEnrollmentChecks">> {
	const { parentId, parent, child } = await getManagedEnrollment(database, caller, childId)
	const [isEmailVerified, children] = await Promise.all([
		hasVerifiedEmail(auth, parentId, parent),
		database.list(queryEnrolledChildrenBornOn(caller.schoolId, child.birthDate)),
	])
	return {
		isEmailVerified,
		matchingStudents: children
			.filter(({ id, name }) => id !== childId && isSameName(name, child.name))
			.map(buildStudent),
	}
}
