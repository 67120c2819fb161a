import {
	type Child,
	childrenCollection,
	familiesCollection,
	type HandlerInput,
	loginCodesCollection,
	usersCollection,
} from "@najma/domain"
import type { FirebaseAuthError } from "firebase-admin/auth"
import { invalidateChildCredentials } from "../auth/revokeChildSessions"
import type { FamilyContext, ServerContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { runLifecycleHooks } from "../lifecycle"
import { leaveSchool } from "../school/enrollment"

/** The child's own documents are deleted last, so that an interrupted deletion can run again. */
export async function deleteChild(context: ServerContext, { id: childId, familyId }: Child): Promise<void> {
	const { auth, database } = context
	const withdrawnChild = await database.runTransaction(async (transaction) => {
		await invalidateChildCredentials(transaction, childId)
		await leaveSchool(transaction, childId)
		return transaction.get(childrenCollection, childId)
	})
	await runLifecycleHooks("onChildDelete", context, withdrawnChild)

	// A child has an Auth user only after their first sign-in.
	await auth.deleteUser(childId).catch((error: FirebaseAuthError) => {
		if (error.code !== "auth/user-not-found") throw error
	})
	await database.runTransaction(async (transaction) => {
		const { childIds } = await transaction.get(familiesCollection, familyId)
		transaction.update(familiesCollection, familyId, { childIds: childIds.filter((id) => id !== childId) })
		transaction.delete(childrenCollection, childId)
		transaction.delete(usersCollection, childId)
		// A code may have been issued while the hooks ran.
		transaction.delete(loginCodesCollection, childId)
	})
}

export async function removeChild(
	{ childId }: HandlerInput<"removeChild">,
	context: FamilyContext,
): Promise<void> {
	await deleteChild(context, await getFamilyChild(context.database, context.caller, childId))
}
