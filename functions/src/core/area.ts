import type { AreaName, OperationContract, operationsByArea, Permission } from "@najma/domain"
import type * as z from "zod"
import type {
	FamilyContext,
	Identity,
	IdentityContext,
	ServerContext,
	StaffContext,
	UserContext,
} from "./context"
import type { DocumentReader } from "./documentReader"
import type { Transaction } from "./transaction"

/** The most specific context that an operation's `access` list guarantees. */
type HandlerContext<Access> = "signedIn" extends Access
	? IdentityContext
	: [Access] extends ["parent" | "guardian" | "child"]
		? FamilyContext
		: [Access] extends [Permission]
			? StaffContext
			: UserContext

/**
 * A handler that is one transaction, for a latency-sensitive operation. The caller's profile is read
 * together with its documents, which saves a round trip.
 */
export type TransactionHandler<Input, Caller, Output> = {
	/** Starts the reads that `handleRequest` will make. It runs before the caller is authorised, so it must only read. */
	prefetchDocuments: (reader: DocumentReader, input: Input, identity: Identity) => Promise<unknown>[]
	handleRequest: (transaction: Transaction, input: Input, caller: Caller) => Promise<Output>
}

type Handler<Input, Context, Output> =
	| ((input: Input, context: Context) => Promise<Output>)
	| (Context extends { caller: infer Caller } ? TransactionHandler<Input, Caller, Output> : never)

type ContractHandler<Contract> = Contract extends OperationContract
	? Handler<
			z.output<Contract["input"]>,
			HandlerContext<Contract["access"][number]>,
			Contract extends { output: z.ZodType } ? z.output<Contract["output"]> : void
		>
	: never

type AreaContracts<Area extends AreaName> = (typeof operationsByArea)[Area]

type ScheduledJob = {
	/** In Cloud Scheduler syntax, such as "every 5 minutes". */
	schedule: string
	/** Must be safe to run at any time and more than once. */
	run: (context: ServerContext) => Promise<void>
}

export type ServerArea<Area extends AreaName> = {
	handlers: { [Name in keyof AreaContracts<Area>]: ContractHandler<AreaContracts<Area>[Name]> }
	jobs?: Record<string, ScheduledJob>
	/** The memory of the area's callable, when the default is too small. */
	memory?: "1GiB"
	/** Returns the area's triggers and HTTP endpoints, keyed by deployed name. */
	createExtraFunctions?: (context: ServerContext) => Record<string, unknown>
}
