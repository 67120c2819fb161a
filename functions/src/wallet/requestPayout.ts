import {
	AppError,
	type CashTransaction,
	cashTransactionsCollection,
	getParentWalletId,
	getRequestDocumentId,
	type HandlerInput,
	parentWalletsCollection,
	queryWalletPayoutRequest,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { postOfficeEntry } from "./officeEntries"
import { notifySchoolOffice } from "./payouts"

/** Debits the wallet at once, so that the money cannot be spent before the office hands it over. */
export function requestPayout(
	{ requestId, schoolId, amountMinor }: HandlerInput<"requestPayout">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	const payoutId = getRequestDocumentId(caller.id, requestId)
	return database.runTransaction(async (transaction) => {
		const walletId = getParentWalletId(caller.familyId, schoolId)
		const wallet = await getFamilyDocument(transaction, caller, parentWalletsCollection, walletId)
		const existingPayout = await transaction.find(cashTransactionsCollection, payoutId)
		if (existingPayout) return requireSameRequest(existingPayout, { schoolId, amountMinor })
		const [openPayout] = await transaction.list(queryWalletPayoutRequest(caller.familyId, schoolId))
		if (openPayout)
			throw new AppError(
				"payout-already-requested",
				`walletId=${wallet.id} has open payoutId=${openPayout.id}`,
			)

		const payout: CashTransaction = {
			id: payoutId,
			familyId: caller.familyId,
			schoolId,
			ownerId: caller.id,
			ownerName: caller.name,
			kind: "payout",
			status: "requested",
			amountMinor,
			currency: wallet.currency,
			staffId: null,
			updatedAt: transaction.now.toISOString(),
		}
		transaction.set(cashTransactionsCollection, payout)
		await postOfficeEntry(transaction, payout, "payout")
		await notifySchoolOffice(transaction, "payoutRequested", payout, caller)
	})
}
