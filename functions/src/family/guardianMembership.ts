import { AppError, familiesCollection, getFirstName, type User, usersCollection } from "@najma/domain"
import { finishMemberRemoval, recordMemberRemoval } from "../auth/memberRemovals"
import type { ServerContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { ensureOwnFamily } from "./ownFamily"

function notifyMembershipChange(
	transaction: Transaction,
	kind: "guardianJoined" | "guardianLeft" | "guardianRemoved",
	{ actor, recipient }: { actor: User; recipient: User },
): void {
	const name = getFirstName(actor.name)
	notifyUsers(transaction, [recipient.id], {
		kind,
		namedIds: [actor.id],
		renderText: (t) => ({
			title: t(`family.notifications.${kind}.title`, { name }),
			body: t(`family.notifications.${kind}.body`),
		}),
	})
}

export async function attachGuardian(transaction: Transaction, familyId: string, user: User): Promise<void> {
	const family = await transaction.get(familiesCollection, familyId)
	const owner = await transaction.get(usersCollection, family.ownerId)
	transaction.update(familiesCollection, familyId, { guardianIds: [...family.guardianIds, user.id] })
	transaction.update(usersCollection, user.id, {
		role: "guardian",
		familyId,
		enrolledSchoolIds: owner.enrolledSchoolIds,
	})
	notifyMembershipChange(transaction, "guardianJoined", { actor: user, recipient: owner })
}

/** Makes a guardian the owner of their own family again, and notifies whichever side did not initiate it. */
export async function detachGuardian(
	context: ServerContext,
	familyId: string,
	guardianId: string,
	initiator: "owner" | "guardian",
): Promise<void> {
	const removal = await context.database.runTransaction(async (transaction) => {
		const { ownerId, guardianIds } = await transaction.get(familiesCollection, familyId)
		if (!guardianIds.includes(guardianId)) {
			throw new AppError("not-found", `userId=${guardianId} is not a guardian in familyId=${familyId}`)
		}
		const [owner, guardian] = await Promise.all([
			transaction.get(usersCollection, ownerId),
			transaction.get(usersCollection, guardianId),
		])
		const ownFamilyId = await ensureOwnFamily(transaction, guardian)

		transaction.update(familiesCollection, familyId, {
			guardianIds: guardianIds.filter((id) => id !== guardianId),
		})
		transaction.update(usersCollection, guardianId, {
			role: "parent",
			familyId: ownFamilyId,
			enrolledSchoolIds: [],
		})
		if (initiator === "owner") {
			notifyMembershipChange(transaction, "guardianRemoved", { actor: owner, recipient: guardian })
		} else {
			notifyMembershipChange(transaction, "guardianLeft", { actor: guardian, recipient: owner })
		}
		return recordMemberRemoval(transaction, guardian)
	})
	await finishMemberRemoval(context, removal)
}
