import { AppError, familiesCollection, type HandlerInput, MINUTE_MS, usersCollection } from "@najma/domain"
import type { UserContext } from "../core/context"
import { deleteFamilyRecords } from "../family/deleteFamilyRecords"
import { detachGuardian } from "../family/guardianMembership"
import { runLifecycleHooks } from "../lifecycle"
import { requireSettledWallets } from "../wallet/requireSettledWallets"
import { endStaffMembership } from "./endStaffMembership"

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS

function requireRecentSignIn({ identity, clock }: UserContext): void {
	const signInAgeMs = clock.getNow().getTime() - Number(identity.claims.auth_time ?? 0) * 1000
	if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
		throw new AppError(
			"recent-sign-in-required",
			`uid=${identity.uid}: signInAgeMs=${signInAgeMs} exceeds ${MAX_SIGN_IN_AGE_MS}`,
		)
	}
}

async function endMembership(context: UserContext): Promise<void> {
	const { id, role, familyId, schoolId } = context.caller
	if (familyId && role === "guardian") await detachGuardian(context, familyId, id, "guardian")
	if (schoolId) await endStaffMembership(context, { ...context.caller, schoolId })
}

/** The profile and the Auth user are deleted last, so that an interrupted deletion can run again. */
export async function deleteAccount(
	_input: HandlerInput<"deleteAccount">,
	context: UserContext,
): Promise<void> {
	const { auth, caller, database } = context
	requireRecentSignIn(context)
	if (caller.role === "parent" && caller.familyId) await requireSettledWallets(database, caller.familyId)
	await endMembership(context)

	// Leaving another family has made a guardian the owner of their own again.
	const { familyId } = await database.get(usersCollection, caller.id)
	if (familyId) await deleteFamilyRecords(context, familyId)
	await runLifecycleHooks("onUserDelete", context, caller)

	await database.runTransaction((transaction) => {
		if (familyId) transaction.delete(familiesCollection, familyId)
		transaction.delete(usersCollection, caller.id)
	})
	await auth.deleteUser(caller.id)
}
