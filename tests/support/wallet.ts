import { randomUUID } from "node:crypto"
import {
	type BillingOrder,
	type Child,
	childrenCollection,
	DAY_MS,
	familiesCollection,
	getParentWalletId,
	localizeText,
	parentWalletsCollection,
	subscriptionsCollection,
} from "@najma/domain"
import {
	type MoneyEntry,
	postChildWalletEntry,
	postParentWalletEntry,
} from "../../functions/src/wallet/ledger"
import { createTestFamily, type TestFamily } from "./builders"
import type { TestServer } from "./server"

export function buildMoneyEntry(amountMinor: number, type: MoneyEntry["type"] = "topup"): MoneyEntry {
	const title = localizeText(() => "Opening balance")
	return { type, amountMinor, refId: null, title, subtitle: localizeText(() => ""), illustration: "coin" }
}

/** Creates the test family with opening balances that are in the ledger. */
export async function createFundedFamily(server: TestServer, { parentMinor = 0, childMinor = 0 } = {}) {
	const fixture = await createTestFamily(server)
	await server.database.runTransaction(async (transaction) => {
		if (parentMinor > 0) await postParentWalletEntry(transaction, fixture.child, buildMoneyEntry(parentMinor))
		if (childMinor > 0) await postChildWalletEntry(transaction, fixture.child.id, buildMoneyEntry(childMinor))
	})
	return fixture
}

/** Returns an input for any wallet operation about `child` or the wallet at their school. */
export function buildMoneyRequest(child: Child, amountMinor: number) {
	return { requestId: randomUUID(), childId: child.id, schoolId: child.schoolId, amountMinor, note: "" }
}

/** Creates a family with no child or guardian left, whose owner has requested its whole balance as a payout. */
export async function createFamilyWithOpenPayout(server: TestServer) {
	const { school, parent, guardian, child } = await createFundedFamily(server, { parentMinor: 5000 })
	await server.callFunction(parent, "requestPayout", buildMoneyRequest(child, 5000))
	await server.callFunction(parent, "removeChild", { childId: child.id })
	await server.callFunction(parent, "removeGuardian", { guardianId: guardian.id })
	return { school, parent }
}

export async function getBalances(server: TestServer, { id, familyId, schoolId }: Child) {
	const [wallet, child] = await Promise.all([
		server.database.find(parentWalletsCollection, getParentWalletId(familyId, schoolId)),
		server.database.get(childrenCollection, id),
	])
	return {
		parentMinor: wallet?.balanceMinor ?? 0,
		childMinor: child.walletMinor,
		savingsMinor: child.savingsMinor,
	}
}

/** Creates the goal "Roller skates" and moves `savedMinor` of the child's money into it. */
export async function createSavingsGoal(
	server: TestServer,
	child: Child,
	{ targetMinor = 15_000, savedMinor = 0 } = {},
) {
	await server.callFunction(child, "setSavingsGoal", {
		childId: child.id,
		title: "Roller skates",
		illustration: "rollerSkate",
		targetMinor,
	})
	if (savedMinor > 0)
		await server.callFunction(child, "moveSavings", {
			...buildMoneyRequest(child, savedMinor),
			direction: "deposit",
		})
}

export function buildBillingOrder(): BillingOrder {
	return { orderId: `GPA.${randomUUID()}`, plan: "monthly", receipt: randomUUID() }
}

/** Makes the fake store accept the order's receipt, with a period that ends `dayCount` days from the server's time. */
export function acceptReceipt(server: TestServer, order: BillingOrder, dayCount = 30) {
	server.receiptVerifier.setResult(order.receipt, {
		status: "valid",
		providerOrderId: order.orderId,
		plan: order.plan,
		expiresAt: new Date(server.clock.getNow().getTime() + dayCount * DAY_MS).toISOString(),
		willRenew: true,
	})
}

export async function activatePlus(server: TestServer, { parent }: TestFamily, dayCount = 30) {
	const order = buildBillingOrder()
	acceptReceipt(server, order, dayCount)
	await server.callFunction(parent, "verifySubscription", order)
	return order
}

/** Najma Plus is active for 30 days from the server's time. */
export async function createPlusFamily(
	server: TestServer,
	balances?: { parentMinor?: number; childMinor?: number },
) {
	const fixture = await createFundedFamily(server, balances)
	return { ...fixture, order: await activatePlus(server, fixture) }
}

export async function getCurrentSubscription(server: TestServer, { family }: TestFamily) {
	const { subscriptionId } = await server.database.get(familiesCollection, family.id)
	return server.database.get(subscriptionsCollection, subscriptionId ?? "none")
}
