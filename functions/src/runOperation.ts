import {
	AppError,
	getOperationArea,
	hasAccess,
	type OperationContract,
	type OperationName,
	operations,
} from "@najma/domain"
import { serverAreas } from "./areas"
import { authenticateCaller } from "./core/authenticate"
import type { Identity, IdentityContext, ServerContext, UserContext } from "./core/context"
import { parseInput } from "./core/parseInput"

type UntypedHandler = (input: unknown, context: IdentityContext | UserContext) => Promise<unknown>

/** Authenticates, authorises and parses one call, then runs its handler. */
export async function runOperation(
	serverContext: ServerContext,
	identity: Identity | null,
	name: OperationName,
	input: unknown,
): Promise<unknown> {
	if (!identity) throw new AppError("unauthenticated", `operation=${name} requires a signed-in user`)

	const contract: OperationContract = operations[name]
	// ServerArea has already checked each handler against its contract.
	const handlers = serverAreas[getOperationArea(name)].handlers as Record<OperationName, UntypedHandler>
	const context = { ...serverContext, identity }
	if (contract.access.includes("signedIn")) return handlers[name](parseInput(contract.input, input), context)

	const caller = await authenticateCaller(context)
	if (!hasAccess(caller, contract.access)) {
		throw new AppError(
			"permission-denied",
			`operation=${name} requires one of [${contract.access.join(", ")}]`,
		)
	}
	return handlers[name](parseInput(contract.input, input), { ...context, caller })
}
