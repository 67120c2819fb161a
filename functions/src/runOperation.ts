import {
	AppError,
	getOperationArea,
	hasAccess,
	type OperationContract,
	type OperationName,
	operations,
	type User,
} from "@najma/domain"
import { serverAreas } from "./areas"
import type { TransactionHandler } from "./core/area"
import { authenticateCaller } from "./core/authenticate"
import type { Identity, IdentityContext, ServerContext, UserContext } from "./core/context"
import type { DocumentReader } from "./core/documentReader"
import { parseInput } from "./core/parseInput"

type UntypedHandler =
	| ((input: unknown, context: IdentityContext | UserContext) => Promise<unknown>)
	| TransactionHandler<unknown, User, unknown>

async function authorizeCaller(
	reader: DocumentReader,
	identity: Identity,
	name: OperationName,
): Promise<User> {
	const { access }: OperationContract = operations[name]
	const caller = await authenticateCaller(reader, identity)
	if (!hasAccess(caller, access)) {
		throw new AppError("permission-denied", `operation=${name} requires one of [${access.join(", ")}]`)
	}
	return caller
}

/** Parses, authenticates and authorises one call, then runs its handler. */
export async function runOperation(
	serverContext: ServerContext,
	identity: Identity | null,
	name: OperationName,
	rawInput: unknown,
): Promise<unknown> {
	if (!identity) throw new AppError("unauthenticated", `operation=${name} requires a signed-in user`)

	const contract: OperationContract = operations[name]
	const input = parseInput(contract.input, rawInput)
	// ServerArea has already checked each handler against its contract.
	const handlers = serverAreas[getOperationArea(name)].handlers as Record<OperationName, UntypedHandler>
	const handler = handlers[name]
	const context = { ...serverContext, identity }

	if ("prefetchDocuments" in handler) {
		return context.database.runTransaction(async (transaction) => {
			// These reads share one round trip. `handleRequest` then gets its documents from the transaction's cache.
			const [caller] = await Promise.all([
				authorizeCaller(transaction, identity, name),
				...handler.prefetchDocuments(transaction, input, identity),
			])
			return handler.handleRequest(transaction, input, caller)
		})
	}
	if (contract.access.includes("signedIn")) return handler(input, context)
	return handler(input, { ...context, caller: await authorizeCaller(context.database, identity, name) })
}
