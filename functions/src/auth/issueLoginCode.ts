import {
	type HandlerInput,
	LOGIN_CODE_LENGTH,
	LOGIN_CODE_LIFETIME_MS,
	loginCodesCollection,
	type OperationOutput,
	queryLoginCodeByValue,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { createUniqueCode } from "./randomCode"

export function issueLoginCode(
	{ childId }: HandlerInput<"issueLoginCode">,
	{ caller, database }: FamilyContext,
): Promise<OperationOutput<"issueLoginCode">> {
	return database.runTransaction(async (transaction) => {
		const child = await getFamilyChild(transaction, caller, childId)
		const loginCode = await createUniqueCode(
			LOGIN_CODE_LENGTH,
			"numeric",
			async (code) => (await transaction.list(queryLoginCodeByValue(code))).length > 0,
		)
		transaction.set(loginCodesCollection, {
			id: child.id,
			familyId: child.familyId,
			loginCode,
			status: "issued",
			requestId: null,
			expiresAt: new Date(transaction.now.getTime() + LOGIN_CODE_LIFETIME_MS).toISOString(),
		})
		return { loginCode }
	})
}
