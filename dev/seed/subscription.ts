import { addDays, type BillingOrder, getInstant, getWeekday } from "@najma/domain"
import { issueProgressReports } from "../../functions/src/subscription/issueProgressReports"
import { payAllowances } from "../../functions/src/subscription/payAllowances"
import { SEED_ACCOUNTS } from "./accounts"
import { SEED_TIME_ZONE, type SeedContext } from "./seedContext"

const ORDER: BillingOrder = { orderId: "seed-order", plan: "yearly", receipt: "seed-receipt" }

export async function seedSubscription(context: SeedContext): Promise<void> {
	const { parent, layla, noor } = SEED_ACCOUNTS
	context.receiptVerifier.setResult(ORDER.receipt, {
		status: "valid",
		providerOrderId: ORDER.orderId,
		plan: ORDER.plan,
		expiresAt: getInstant(addDays(context.today, 363), "21:00", SEED_TIME_ZONE).toISOString(),
		willRenew: true,
	})

	context.setTime(-2, "21:00")
	await context.callFunction(parent, "verifySubscription", ORDER)
	await context.callFunction(parent, "setAllowance", {
		childId: layla.id,
		amountMinor: 2500,
		schedule: { frequency: "weekly", weekday: getWeekday(addDays(context.today, -1)) },
	})
	await context.callFunction(parent, "setAllowance", {
		childId: noor.id,
		amountMinor: 10_000,
		schedule: { frequency: "monthly", monthDay: 27 },
	})

	context.setTime(-1, "07:00")
	await payAllowances(context)
	await issueProgressReports(context)
}
