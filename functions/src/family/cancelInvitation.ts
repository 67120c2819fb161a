import { type HandlerInput, invitationsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"

export function cancelInvitation(
	{ invitationId }: HandlerInput<"cancelInvitation">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const invitation = await getFamilyDocument(transaction, caller, invitationsCollection, invitationId)
		transaction.delete(invitationsCollection, invitation.id)
	})
}
