import * as z from "zod"
import { idSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { allowanceFieldsSchema } from "./allowance"
import { billingOrderSchema, subscriptionStatusSchema } from "./subscription"

export const subscriptionOperations = {
	verifySubscription: {
		access: ["parent"],
		input: billingOrderSchema,
		output: z.object({ status: subscriptionStatusSchema }),
	},
	setAllowance: { access: ["parent"], input: allowanceFieldsSchema.extend({ childId: idSchema }) },
	stopAllowance: { access: ["parent"], input: z.object({ childId: idSchema }) },
} as const satisfies OperationContracts
