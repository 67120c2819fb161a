import { devicesCollection, type HandlerInput, loginCodesCollection, usersCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import type { Transaction } from "../core/transaction"

/** Invalidates every token of the child, and any code that could give a new one. */
export async function invalidateChildCredentials(transaction: Transaction, childId: string): Promise<void> {
	const { sessionVersion } = await transaction.get(usersCollection, childId)
	transaction.update(usersCollection, childId, { sessionVersion: sessionVersion + 1 })
	transaction.delete(loginCodesCollection, childId)
}

export async function revokeChildSessions(
	{ childId }: HandlerInput<"revokeChildSessions">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const child = await getFamilyChild(transaction, caller, childId)
		await invalidateChildCredentials(transaction, child.id)
	})
	// A registered device receives pushes whether or not its session is valid.
	await database.deleteWhere(devicesCollection, "userId", childId)
}
