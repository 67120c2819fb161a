import { AppError, type HandlerInput, hasCodeExpired, loginCodesCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"

export function decideChildLogin(
	{ childId, isAllowed }: HandlerInput<"decideChildLogin">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const code = await getFamilyDocument(transaction, caller, loginCodesCollection, childId)
		if (code.status !== "awaitingOwner" || hasCodeExpired(code, transaction.now)) {
			throw new AppError("not-found", `childId=${childId} has no sign-in that awaits the owner`)
		}
		if (isAllowed) transaction.update(loginCodesCollection, childId, { status: "allowed" })
		else transaction.delete(loginCodesCollection, childId)
	})
}
