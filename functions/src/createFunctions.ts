import {
	AREA_NAMES,
	type AreaName,
	FUNCTIONS_REGION,
	getCallableName,
	type OperationName,
	operationsByArea,
} from "@najma/domain"
import type { App } from "firebase-admin/app"
import { setGlobalOptions } from "firebase-functions/options"
import { onSchedule } from "firebase-functions/scheduler"
import * as z from "zod"
import { serverAreas } from "./areas"
import type { ServerContext } from "./core/context"
import { createCallable } from "./core/createCallable"
import { createServerContext } from "./core/createServerContext"
import { parseInput } from "./core/parseInput"
import type { Dependencies } from "./dependencies"
import { runOperation } from "./runOperation"

const DEFAULT_MEMORY = "512MiB"
/** The maximum for a trigger. Jobs and account deletion work through a whole history, which can exceed the default 60. */
const TIMEOUT_SECONDS = 540

function createAreaCallable(context: ServerContext, areaName: AreaName): unknown {
	const operationNames = Object.keys(operationsByArea[areaName]) as OperationName[]
	const requestSchema = z.object({ operation: z.enum(operationNames), input: z.unknown() })
	return createCallable(
		async ({ auth, data }) => {
			const { operation, input } = parseInput(requestSchema, data)
			return runOperation(context, auth ? { uid: auth.uid, claims: auth.token } : null, operation, input)
		},
		{ memory: serverAreas[areaName].memory ?? DEFAULT_MEMORY },
	)
}

/** Returns every Cloud Function, keyed by deployed name. */
export function createFunctions(app: App, dependencies: Dependencies): Record<string, unknown> {
	setGlobalOptions({ region: FUNCTIONS_REGION, memory: DEFAULT_MEMORY, timeoutSeconds: TIMEOUT_SECONDS })
	const context = createServerContext(app, dependencies)
	const functionsByName: Record<string, unknown> = {}

	for (const areaName of AREA_NAMES) {
		const { jobs = {}, createExtraFunctions } = serverAreas[areaName]
		functionsByName[getCallableName(areaName)] = createAreaCallable(context, areaName)
		for (const [jobName, { schedule, run }] of Object.entries(jobs)) {
			functionsByName[jobName] = onSchedule(schedule, () => run(context))
		}
		Object.assign(functionsByName, createExtraFunctions?.(context))
	}
	return functionsByName
}
