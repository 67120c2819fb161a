import {
	AppError,
	getFirstName,
	getParentWalletId,
	getRequestDocumentId,
	type HandlerInput,
	localizeText,
	parentWalletsCollection,
	walletTransactionsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { notifyAboutMoney } from "./notifyAboutMoney"
import { postTransfer } from "./postTransfer"

export function transferMoney(
	direction: "toChild" | "fromChild",
	{ requestId, childId, schoolId, amountMinor, note }: HandlerInput<"transferToChild">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	const entryId = getRequestDocumentId(caller.id, requestId)
	const creditMinor = direction === "toChild" ? amountMinor : -amountMinor
	return database.runTransaction(async (transaction) => {
		const [child, existingEntry] = await Promise.all([
			getFamilyChild(transaction, caller, childId),
			transaction.find(walletTransactionsCollection, entryId),
			// Prefetched for the ledger, in the same round trip.
			transaction.find(parentWalletsCollection, getParentWalletId(caller.familyId, schoolId)),
		])
		if (existingEntry) return requireSameRequest(existingEntry, { childId, amountMinor: -creditMinor })
		if (child.schoolId !== schoolId) {
			throw new AppError(
				"wallet-school-changed",
				`childId=${childId}: expected schoolId=${schoolId}, got ${child.schoolId}`,
			)
		}

		await postTransfer(transaction, child, {
			entryId,
			amountMinor: creditMinor,
			ownerName: caller.name,
			subtitle: localizeText((t) => note || t("wallet.entries.types.transfer")),
		})
		notifyAboutMoney(transaction, [childId], direction === "toChild" ? "moneyReceived" : "moneyTakenBack", {
			amountMinor,
			currency: child.currency,
			actor: { id: caller.id, name: getFirstName(caller.name) },
			note,
		})
	})
}
