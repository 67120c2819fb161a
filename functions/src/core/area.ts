import type { AreaName, OperationContract, operationsByArea, Permission } from "@najma/domain"
import type * as z from "zod"
import type { FamilyContext, IdentityContext, ServerContext, StaffContext, UserContext } from "./context"

/** The most specific context that an operation's `access` list guarantees. */
type HandlerContext<Access> = "signedIn" extends Access
	? IdentityContext
	: [Access] extends ["parent" | "guardian" | "child"]
		? FamilyContext
		: [Access] extends [Permission]
			? StaffContext
			: UserContext

type Handler<Contract> = Contract extends OperationContract
	? (
			input: z.output<Contract["input"]>,
			context: HandlerContext<Contract["access"][number]>,
		) => Promise<Contract extends { output: z.ZodType } ? z.output<Contract["output"]> : void>
	: never

type AreaContracts<Area extends AreaName> = (typeof operationsByArea)[Area]

type ScheduledJob = {
	/** In Cloud Scheduler syntax, such as "every 5 minutes". */
	schedule: string
	/** Must be safe to run at any time and more than once. */
	run: (context: ServerContext) => Promise<void>
}

export type ServerArea<Area extends AreaName> = {
	handlers: { [Name in keyof AreaContracts<Area>]: Handler<AreaContracts<Area>[Name]> }
	jobs?: Record<string, ScheduledJob>
	/** The memory of the area's callable, when the default is too small. */
	memory?: "1GiB"
	/** Returns the area's triggers and HTTP endpoints, keyed by deployed name. */
	createExtraFunctions?: (context: ServerContext) => Record<string, unknown>
}
