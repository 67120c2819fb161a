import * as z from "zod"
import { idSchema, noteSchema, requestIdSchema, titleSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import { amountMinorSchema } from "../common/money"
import type { OperationContracts } from "../common/operation"
import { topUpStatusSchema } from "./topUp"

const moneyRequestSchema = z.object({ requestId: requestIdSchema, amountMinor: amountMinorSchema })
const walletRequestSchema = moneyRequestSchema.extend({ schoolId: idSchema })
const childRequestSchema = moneyRequestSchema.extend({ childId: idSchema })

/** `schoolId` is the school, and so the currency, that the sender saw. */
const transferInputSchema = walletRequestSchema.extend({ childId: idSchema, note: noteSchema })

export const savingsGoalFieldsSchema = z.object({
	title: titleSchema,
	illustration: illustrationSchema,
	targetMinor: amountMinorSchema,
})

export const walletOperations = {
	startTopUp: { access: ["parent"], input: walletRequestSchema, output: z.object({ topUpId: z.string() }) },
	confirmTopUp: {
		access: ["parent"],
		input: z.object({ topUpId: idSchema }),
		output: z.object({ status: topUpStatusSchema }),
	},
	requestOwnerTopUp: { access: ["guardian"], input: walletRequestSchema },
	transferToChild: { access: ["parent"], input: transferInputSchema },
	transferFromChild: { access: ["parent"], input: transferInputSchema },
	recordCashDeposit: { access: ["admin"], input: childRequestSchema },
	reverseCashDeposit: { access: ["admin"], input: z.object({ depositId: idSchema }) },
	requestPayout: { access: ["parent"], input: walletRequestSchema },
	cancelPayout: { access: ["parent"], input: z.object({ payoutId: idSchema }) },
	decidePayout: { access: ["admin"], input: z.object({ payoutId: idSchema, isPaid: z.boolean() }) },
	setSavingsGoal: {
		access: ["parent", "child"],
		input: savingsGoalFieldsSchema.extend({ childId: idSchema }),
	},
	moveSavings: {
		access: ["parent", "child"],
		input: childRequestSchema.extend({ direction: z.enum(["deposit", "withdrawal"]) }),
	},
	closeSavingsGoal: { access: ["parent", "child"], input: z.object({ childId: idSchema }) },
} as const satisfies OperationContracts
