import {
	AppError,
	familiesCollection,
	type FamilyUser,
	type HandlerInput,
	hasCodeExpired,
	invitationsCollection,
	queryFamilyInvitations,
	queryInvitationByCode,
	queryParentWallets,
	usersCollection,
} from "@najma/domain"
import { runLimitedAttempt } from "../auth/attemptLimiter"
import type { FamilyContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { runLifecycleHooks } from "../lifecycle"
import { requireSettledWallets } from "../wallet/requireSettledWallets"
import { attachGuardian } from "./guardianMembership"

/** Requires the family to have no children, guardians or money, and cancels its open invitations. */
async function deactivateOwnFamily(transaction: Transaction, { familyId }: FamilyUser): Promise<void> {
	const [family, wallets, invitations] = await Promise.all([
		transaction.get(familiesCollection, familyId),
		transaction.list(queryParentWallets(familyId)),
		transaction.list(queryFamilyInvitations(familyId)),
	])
	if (family.childIds.length > 0 || family.guardianIds.length > 0) {
		throw new AppError("family-not-empty", `familyId=${familyId} has children or guardians`)
	}
	if (wallets.some(({ balanceMinor }) => balanceMinor > 0)) {
		throw new AppError("family-has-balance", `familyId=${familyId} has a parent wallet with balanceMinor > 0`)
	}
	await requireSettledWallets(transaction, familyId)
	for (const { id } of invitations) transaction.delete(invitationsCollection, id)
}

export async function acceptInvitation(
	{ code }: HandlerInput<"acceptInvitation">,
	context: FamilyContext,
): Promise<void> {
	const { caller, database } = context
	const acceptedInvitation = await runLimitedAttempt(
		database,
		`invitation:${caller.id}`,
		async (transaction) => {
			const [invitation] = await transaction.list(queryInvitationByCode(caller.email ?? "", code))
			if (!invitation || hasCodeExpired(invitation, transaction.now)) return null

			await deactivateOwnFamily(transaction, caller)
			await attachGuardian(transaction, invitation.familyId, caller)
			transaction.delete(invitationsCollection, invitation.id)
			return invitation
		},
	)
	if (!acceptedInvitation) {
		throw new AppError("invitation-invalid", `userId=${caller.id} has no open invitation with the given code`)
	}
	// Reopens the chat threads of a guardian who was in this family before.
	await runLifecycleHooks("onUserUpdate", context, await database.get(usersCollection, caller.id))
}
