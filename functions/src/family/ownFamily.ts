import { familiesCollection, type User } from "@najma/domain"
import type { Transaction } from "../core/transaction"

/** Returns the id of the family that `user` owns, creating it if needed. It is kept while `user` is a guardian. */
export async function ensureOwnFamily(transaction: Transaction, user: User): Promise<string> {
	const familyId = `${user.id}_family`
	if (await transaction.find(familiesCollection, familyId)) return familyId

	transaction.set(familiesCollection, {
		id: familyId,
		ownerId: user.id,
		ownerName: user.name,
		guardianIds: [],
		childIds: [],
		subscriptionId: null,
		createdAt: transaction.now.toISOString(),
	})
	return familyId
}
