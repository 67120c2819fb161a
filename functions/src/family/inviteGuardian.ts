import {
	AppError,
	getRequestDocumentId,
	type HandlerInput,
	INVITATION_CODE_LENGTH,
	INVITATION_LIFETIME_MS,
	invitationsCollection,
	MAX_GUARDIANS_PER_FAMILY,
	type OperationOutput,
	queryFamilyGuardians,
	queryFamilyInvitations,
} from "@najma/domain"
import { createRandomCode } from "../auth/randomCode"
import type { FamilyContext } from "../core/context"

/** Inviting an email again replaces its earlier invitation. */
export function inviteGuardian(
	{ email, requestId }: HandlerInput<"inviteGuardian">,
	{ caller, database }: FamilyContext,
): Promise<OperationOutput<"inviteGuardian">> {
	const { familyId } = caller
	const invitationId = getRequestDocumentId(caller.id, requestId)

	return database.runTransaction(async (transaction) => {
		const [guardians, invitations] = await Promise.all([
			transaction.list(queryFamilyGuardians(familyId)),
			transaction.list(queryFamilyInvitations(familyId)),
		])
		const earlierInvitation = invitations.find((invitation) => invitation.email === email)
		if (earlierInvitation?.id === invitationId) return earlierInvitation
		if ([caller, ...guardians].some((adult) => adult.email === email)) {
			throw new AppError("already-in-family", `the email belongs to an adult of familyId=${familyId}`)
		}
		if (!earlierInvitation && guardians.length + invitations.length >= MAX_GUARDIANS_PER_FAMILY) {
			throw new AppError(
				"too-many-guardians",
				`familyId=${familyId} has ${MAX_GUARDIANS_PER_FAMILY} guardians and invitations`,
				{ limit: MAX_GUARDIANS_PER_FAMILY },
			)
		}

		const invitation = {
			id: invitationId,
			familyId,
			email,
			code: createRandomCode(INVITATION_CODE_LENGTH, "alphanumeric"),
			expiresAt: new Date(transaction.now.getTime() + INVITATION_LIFETIME_MS).toISOString(),
		}
		if (earlierInvitation) transaction.delete(invitationsCollection, earlierInvitation.id)
		transaction.set(invitationsCollection, invitation)
		return invitation
	})
}
