import {
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
	topUpsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getWalletScope } from "./walletScope"

/** Records a top-up before its checkout opens, so that the job credits a payment even if the app then closes. */
export function startTopUp(
	{ requestId, schoolId, amountMinor }: HandlerInput<"startTopUp">,
	{ caller, database }: FamilyContext,
): Promise<OperationOutput<"startTopUp">> {
	const topUpId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		const wallet = await getWalletScope(transaction, caller.familyId, schoolId)
		if (await transaction.find(topUpsCollection, topUpId)) return { topUpId }

		transaction.set(topUpsCollection, {
			...wallet,
			id: topUpId,
			payerId: caller.id,
			amountMinor,
			status: "created",
			createdAt: transaction.now.toISOString(),
		})
		return { topUpId }
	})
}
