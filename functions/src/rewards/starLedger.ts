// The only code that changes a star balance.
import { randomUUID } from "node:crypto"
import {
	AppError,
	childrenCollection,
	type LedgerEntryField,
	type StarTransaction,
	starTransactionsCollection,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { markReachedGoals } from "./goalProgress"

type StarEntry = Pick<StarTransaction, LedgerEntryField | "starCount">

/** Credits or debits a child's stars. A credit reaches the goals that it meets. Throws "insufficient-stars". */
export async function postStarEntry(
	transaction: Transaction,
	childId: string,
	entry: StarEntry,
): Promise<void> {
	const child = await transaction.get(childrenCollection, childId)
	const { familyId, starBalance } = child
	const nextStarBalance = starBalance + entry.starCount
	if (nextStarBalance < 0) {
		throw new AppError(
			"insufficient-stars",
			`childId=${childId}: starBalance=${starBalance} is below requiredStarCount=${-entry.starCount}`,
			{ shortfall: -nextStarBalance },
		)
	}
	transaction.update(childrenCollection, childId, { starBalance: nextStarBalance })
	transaction.set(starTransactionsCollection, {
		...entry,
		id: randomUUID(),
		familyId,
		childId,
		createdAt: transaction.now.toISOString(),
	})
	await markReachedGoals(transaction, { ...child, starBalance: nextStarBalance })
}
