import {
	DEFAULT_DAILY_LIMITS_MINOR,
	getRequestDocumentId,
	type HandlerInput,
	schoolsCollection,
	usersCollection,
} from "@najma/domain"
import type { UserContext } from "../core/context"
import { requireSameRequest } from "../core/requireSameRequest"
import { issueJoinCode } from "./joinCodes"
import { requireNoSchool } from "./staff"

/** Creates a school with the caller as its first administrator. */
export async function registerSchool(
	{ requestId, ...details }: HandlerInput<"registerSchool">,
	{ caller, database }: UserContext,
): Promise<void> {
	const schoolId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		const [savedSchool, user] = await Promise.all([
			transaction.find(schoolsCollection, schoolId),
			transaction.get(usersCollection, caller.id),
		])
		if (savedSchool) return requireSameRequest(savedSchool, details)
		requireNoSchool(user)

		transaction.set(schoolsCollection, {
			...details,
			id: schoolId,
			defaultDailyLimitMinor: DEFAULT_DAILY_LIMITS_MINOR[details.currency],
			createdAt: transaction.now.toISOString(),
		})
		transaction.update(usersCollection, caller.id, { schoolId, permissions: ["admin"] })
		await issueJoinCode(transaction, schoolId)
	})
}
