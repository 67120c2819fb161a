import { randomUUID } from "node:crypto"
import {
	isPendingStaff,
	type MemberRemoval,
	memberRemovalsCollection,
	queryMemberRemovals,
	type User,
	usersCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { runLifecycleHooks } from "../lifecycle"

/** Call it in the transaction that ends a membership, and pass the result to `finishMemberRemoval` after the commit. */
export function recordMemberRemoval(
	transaction: Transaction,
	{ id, familyId, schoolId }: User,
): MemberRemoval {
	const removal = {
		id: randomUUID(),
		member: { id, familyId, schoolId },
		removedAt: transaction.now.toISOString(),
	}
	transaction.set(memberRemovalsCollection, removal)
	return removal
}

function hasRejoined(user: User, { member }: MemberRemoval): boolean {
	if (user.role === "staff") return user.schoolId === member.schoolId && !isPendingStaff(user)
	return user.familyId === member.familyId
}

/** Runs every area's cleanup, then deletes the record. After a failure the record stays for `retryMemberRemovals`. */
export async function finishMemberRemoval(context: ServerContext, removal: MemberRemoval): Promise<void> {
	const { database } = context
	const user = await database.find(usersCollection, removal.member.id)
	if (!user || !hasRejoined(user, removal)) await runLifecycleHooks("onMemberRemove", context, removal)
	await database.runTransaction((transaction) => transaction.delete(memberRemovalsCollection, removal.id))
}

export function retryMemberRemovals(context: ServerContext): Promise<void> {
	return context.database.processEach(queryMemberRemovals(), (removal) =>
		finishMemberRemoval(context, removal),
	)
}
