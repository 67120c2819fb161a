import {
	cashTransactionsCollection,
	type Child,
	childrenCollection,
	getFirstName,
	localizeText,
	savingsGoalsCollection,
	walletTransactionsCollection,
} from "@najma/domain"
import { buildFieldQuery, type Database } from "../core/database"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import type { Transaction } from "../core/transaction"
import { postChildWalletEntry, postParentWalletEntry } from "./ledger"
import { closePayout } from "./payouts"
import { topUpRequestsCollection } from "./requestOwnerTopUp"

/** Moves the child's wallet and savings to the parent wallet at the school that the child is leaving. */
async function returnChildMoney(transaction: Transaction, { id: childId }: Child): Promise<void> {
	// Read again, because other areas have just refunded open orders in this transaction.
	const child = await transaction.get(childrenCollection, childId)
	const entry = {
		type: "transfer" as const,
		refId: null,
		subtitle: localizeText((t) => t("wallet.entries.leftSchool")),
		illustration: "school" as const,
	}
	const debitTitle = localizeText((t) => t("wallet.entries.returnedToParent"))
	const creditTitle = localizeText((t) => t("wallet.entries.from", { name: getFirstName(child.name) }))

	for (const [account, balanceMinor] of [
		["child", child.walletMinor],
		["savings", child.savingsMinor],
	] as const) {
		if (balanceMinor === 0) continue
		await postChildWalletEntry(
			transaction,
			childId,
			{ ...entry, title: debitTitle, amountMinor: -balanceMinor },
			account,
		)
		await postParentWalletEntry(transaction, child, {
			...entry,
			title: creditTitle,
			amountMinor: balanceMinor,
		})
	}
	// Its target is an amount of this school's currency.
	transaction.delete(savingsGoalsCollection, childId)
}

/** Replaces the text of each matching entry with the name of its type. Amounts stay, so balances still add up. */
function anonymizeEntries(database: Database, field: "childId" | "familyId", value: string): Promise<void> {
	return database.updateMatches(buildFieldQuery(walletTransactionsCollection, field, value), ({ type }) => ({
		title: localizeText((t) => t(`wallet.entries.types.${type}`)),
		subtitle: localizeText(() => ""),
	}))
}

async function cancelOpenPayouts(database: Database, familyId: string): Promise<void> {
	for await (const page of database.listPagesWhere(cashTransactionsCollection, "familyId", familyId)) {
		for (const { id } of page.filter(({ status }) => status === "requested")) {
			await database.runTransaction(async (transaction) =>
				closePayout(transaction, await transaction.get(cashTransactionsCollection, id), "cancelled"),
			)
		}
	}
}

export const walletLifecycle: LifecycleHooks = {
	onChildLeaveSchool: returnChildMoney,
	async onUserUpdate({ database }, user) {
		await database.updateWhere(cashTransactionsCollection, "ownerId", user.id, { ownerName: user.name })
	},
	async onChildDelete({ database }, child) {
		await database.deleteWhere(savingsGoalsCollection, "childId", child.id)
		await anonymizeEntries(database, "childId", child.id)
	},
	async onUserDelete({ database }, user) {
		await database.deleteWhere(topUpRequestsCollection, "id", user.id)
	},
	async onFamilyDelete({ database }, familyId) {
		await cancelOpenPayouts(database, familyId)
		await database.updateWhere(cashTransactionsCollection, "familyId", familyId, { ownerName: null })
		await anonymizeEntries(database, "familyId", familyId)
	},
}
