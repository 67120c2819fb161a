import { defineCollection, familiesCollection, getFirstName, type HandlerInput } from "@najma/domain"
import * as z from "zod"
import type { FamilyContext } from "../core/context"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { getWalletScope } from "./walletScope"

/** Each guardian's latest request, stored under the guardian's id, so that a retry sends no second notification. */
export const topUpRequestsCollection = defineCollection(
	"topUpRequests",
	z.object({ id: z.string(), requestId: z.string() }),
)

export function requestOwnerTopUp(
	{ requestId, schoolId, amountMinor }: HandlerInput<"requestOwnerTopUp">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const { currency } = await getWalletScope(transaction, caller.familyId, schoolId)
		const [family, latestRequest] = await Promise.all([
			transaction.get(familiesCollection, caller.familyId),
			transaction.find(topUpRequestsCollection, caller.id),
		])
		if (latestRequest?.requestId === requestId) return

		transaction.set(topUpRequestsCollection, { id: caller.id, requestId })
		const actor = { id: caller.id, name: getFirstName(caller.name) }
		notifyAboutMoney(transaction, [family.ownerId], "topUpRequested", { amountMinor, currency, actor })
	})
}
