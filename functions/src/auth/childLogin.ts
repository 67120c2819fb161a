import {
	AppError,
	type ChildLoginInput,
	childLoginInputSchema,
	type ChildLoginOutput,
	familiesCollection,
	getClaims,
	getFirstName,
	hasCodeExpired,
	HOUR_MS,
	type LoginCode,
	loginCodesCollection,
	queryLoginCodeByValue,
	type User,
	usersCollection,
} from "@najma/domain"
import type { CallableFunction, Request } from "firebase-functions/https"
import type { ServerContext } from "../core/context"
import { createCallable } from "../core/createCallable"
import type { Database } from "../core/database"
import { parseInput } from "../core/parseInput"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { type AttemptLimit, isLimitReached, recordFailure, runLimitedAttempt } from "./attemptLimiter"

/** Reached by more than 50 wrong codes an hour, from all addresses together. */
const PROJECT_LIMIT: AttemptLimit = { key: "childLogin", maxFailureCount: 51, windowMs: HOUR_MS }

type Redemption = { child: User; status: "used" | "awaitingOwner" }

async function getNextStatus(
	database: Database,
	{ status }: LoginCode,
	now: Date,
): Promise<Redemption["status"]> {
	if (status === "awaitingOwner") return "awaitingOwner"
	// The counter is read outside the transaction, so that write contention on it cannot block a valid code.
	const needsOwner = status === "issued" && (await isLimitReached(database, PROJECT_LIMIT, now))
	return needsOwner ? "awaitingOwner" : "used"
}

/** Returns null for a code that is unknown, expired or bound to another request. */
async function redeemLoginCode(
	database: Database,
	transaction: Transaction,
	{ code, requestId }: ChildLoginInput,
): Promise<Redemption | null> {
	const [loginCode] = await transaction.list(queryLoginCodeByValue(code))
	if (!loginCode || hasCodeExpired(loginCode, transaction.now)) return null
	if (loginCode.requestId !== null && loginCode.requestId !== requestId) return null

	const [child, family, status] = await Promise.all([
		transaction.get(usersCollection, loginCode.id),
		transaction.get(familiesCollection, loginCode.familyId),
		getNextStatus(database, loginCode, transaction.now),
	])
	if (status === loginCode.status) return { child, status }

	transaction.update(loginCodesCollection, loginCode.id, { status, requestId })
	const kind = status === "used" ? "childSignedIn" : "childLoginRequested"
	const name = getFirstName(child.name)
	notifyUsers(transaction, [family.ownerId], {
		kind,
		childId: child.id,
		linkParams: { childId: child.id },
		renderText: (t) => ({
			title: t(`auth.notifications.${kind}.title`, { name }),
			body: t(`auth.notifications.${kind}.body`, { name }),
		}),
	})
	return { child, status }
}

export async function signInChild(
	{ auth, database }: ServerContext,
	clientAddress: string,
	data: unknown,
): Promise<ChildLoginOutput> {
	const input = parseInput(childLoginInputSchema, data)
	const redemption = await runLimitedAttempt(database, `childLogin:${clientAddress}`, (transaction) =>
		redeemLoginCode(database, transaction, input),
	)
	if (!redemption) {
		await database.runTransaction((transaction) => recordFailure(transaction, PROJECT_LIMIT))
		throw new AppError("wrong-login-code", "the code is unknown, expired or used")
	}

	const { child, status } = redemption
	if (status === "awaitingOwner") return { token: null }
	const claims = { ...getClaims(child), sessionVersion: child.sessionVersion }
	return { token: await auth.createCustomToken(child.id, claims) }
}

/** Google's front end appends the peer's address to X-Forwarded-For. Earlier entries come from the client. */
export function getClientAddress({ headers, socket }: Pick<Request, "headers" | "socket">): string {
	const addresses = String(headers["x-forwarded-for"] ?? socket.remoteAddress)
	return addresses.slice(addresses.lastIndexOf(",") + 1).trim()
}

export function createChildLoginCallable(
	context: ServerContext,
): CallableFunction<unknown, Promise<unknown>> {
	return createCallable(({ data, rawRequest }) => signInChild(context, getClientAddress(rawRequest), data))
}
