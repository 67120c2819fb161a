import * as z from "zod"
import type { OperationContracts } from "../common/operation"

export const authOperations = {
	refreshClaims: { access: ["signedIn"], input: z.object({}) },
} as const satisfies OperationContracts
