import {
	AppError,
	JOIN_CODE_LENGTH,
	joinCodesCollection,
	queryJoinCode,
	type School,
	schoolsCollection,
} from "@najma/domain"
import { runLimitedAttempt } from "../auth/attemptLimiter"
import { createUniqueCode } from "../auth/randomCode"
import type { IdentityContext } from "../core/context"
import type { Transaction } from "../core/transaction"

/** Gives a school a new join code, which ends its previous one. */
export async function issueJoinCode(transaction: Transaction, schoolId: string): Promise<void> {
	const code = await createUniqueCode(
		JOIN_CODE_LENGTH,
		"alphanumeric",
		async (candidate) => (await transaction.list(queryJoinCode(candidate))).length > 0,
	)
	transaction.set(joinCodesCollection, { id: schoolId, code })
}

/** Throws "join-code-invalid", which counts toward the account's attempt limit. */
export async function getSchoolByJoinCode(
	{ database, identity }: IdentityContext,
	code: string,
): Promise<School> {
	const joinCode = await runLimitedAttempt(database, `joinCode:${identity.uid}`, async (transaction) => {
		const [match] = await transaction.list(queryJoinCode(code))
		return match ?? null
	})
	if (!joinCode) throw new AppError("join-code-invalid", "no school has the given joinCode")
	return database.get(schoolsCollection, joinCode.id)
}
