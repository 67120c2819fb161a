import { randomUUID } from "node:crypto"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import type { SeedContext } from "./seedContext"

const CLASSMATE_COUNT = 7

type Account = { id: string }

const { admin, parent, layla, omar, noor } = SEED_ACCOUNTS

function buildRequest(amountMinor: number): { requestId: string; schoolId: string; amountMinor: number } {
	return { requestId: randomUUID(), schoolId: SEED_SCHOOL_ID, amountMinor }
}

function depositCash(context: SeedContext, child: Account, amountMinor: number): Promise<void> {
	return context.callFunction(admin, "recordCashDeposit", { ...buildRequest(amountMinor), childId: child.id })
}

function sendMoney(
	context: SeedContext,
	sender: Account,
	child: Account,
	amountMinor: number,
	note = "",
): Promise<void> {
	return context.callFunction(sender, "transferToChild", {
		...buildRequest(amountMinor),
		childId: child.id,
		note,
	})
}

function saveMoney(context: SeedContext, child: Account, amountMinor: number): Promise<void> {
	return context.callFunction(child, "moveSavings", {
		...buildRequest(amountMinor),
		childId: child.id,
		direction: "deposit",
	})
}

async function topUpByCard(context: SeedContext, amountMinor: number): Promise<void> {
	const { topUpId } = await context.callFunction(parent, "startTopUp", buildRequest(amountMinor))
	context.paymentVerifier.setResult(topUpId, { status: "paid", amountMinor, currency: "SAR" })
	await context.callFunction(parent, "confirmTopUp", { topUpId })
}

async function seedClassmateWallets(context: SeedContext): Promise<void> {
	for (let index = 0; index < CLASSMATE_COUNT; index += 1) {
		const child = { id: `parent${index}_child` }
		context.setTime(-32, `08:${10 + index * 7}`)
		await depositCash(context, child, 15_000 + index * 2_500)
		await sendMoney(context, { id: `parent${index}` }, child, 8_000)
	}
	context.setTime(-1, "19:20")
	await context.callFunction({ id: "parent2" }, "requestPayout", buildRequest(7_500))
}

export async function seedWallet(context: SeedContext): Promise<void> {
	context.setTime(-32, "07:40")
	await depositCash(context, layla, 100_000)
	context.setTime(-32, "07:55")
	await sendMoney(context, parent, layla, 20_000, "For the new term")
	await sendMoney(context, parent, omar, 12_000, "For the new term")
	await sendMoney(context, parent, noor, 15_000, "For the new term")

	context.setTime(-18, "17:10")
	await context.callFunction(layla, "setSavingsGoal", {
		childId: layla.id,
		title: "Roller skates",
		illustration: "rollerSkate",
		targetMinor: 15_000,
	})
	await sendMoney(context, parent, layla, 6_000, "A present from Grandma")
	await saveMoney(context, layla, 6_000)
	await context.callFunction(noor, "setSavingsGoal", {
		childId: noor.id,
		title: "Telescope",
		illustration: "telescope",
		targetMinor: 32_000,
	})
	await sendMoney(context, parent, noor, 6_000, "A present from Grandma")
	await saveMoney(context, noor, 6_000)

	context.setTime(-3, "20:30")
	await topUpByCard(context, 25_000)
	await sendMoney(context, parent, layla, 3_000)
	context.setTime(-2, "16:05")
	await saveMoney(context, layla, 3_000)

	await seedClassmateWallets(context)
}
