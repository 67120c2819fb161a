import { Database } from "../../functions/src/core/database"
import type { Transaction } from "../../functions/src/core/transaction"

/**
 * When contention aborts a read, the SDK repeats it on the closed transaction. The SDK retries the whole transaction
 * on Firestore's answer to that, but not on the emulator's, which is worded differently.
 */
export class EmulatorDatabase extends Database {
	override async runTransaction<Result>(
		runAttempt: (transaction: Transaction) => Promise<Result> | Result,
	): Promise<Result> {
		try {
			return await super.runTransaction(runAttempt)
		} catch (error) {
			if (!String(error).includes("Transaction is invalid or closed")) throw error
			return this.runTransaction(runAttempt)
		}
	}
}
