import { randomUUID } from "node:crypto"
import { certificatesCollection, type Child, DAY_MS } from "@najma/domain"
import { issueProgressReports } from "../../../functions/src/subscription/issueProgressReports"
import { payAllowances } from "../../../functions/src/subscription/payAllowances"
import { getProgressFigures } from "../../../functions/src/subscription/progressFigures"
import { verifyDueSubscriptions } from "../../../functions/src/subscription/verifyDueSubscriptions"
import { postChildWalletEntry, postParentWalletEntry } from "../../../functions/src/wallet/ledger"
import { createTestChild, createTestFamily, type TestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"
import {
	acceptReceipt,
	activatePlus,
	buildBillingOrder,
	buildMoneyEntry,
	buildMoneyRequest,
	createFundedFamily,
	createSavingsGoal,
	getBalances,
	getCurrentSubscription,
} from "../../support/wallet"

/** A Tuesday. */
const START_INSTANT = "2025-03-11T07:00:00.000Z"
const FIRST_PAYMENT_INSTANT = "2025-03-16T04:00:00.000Z"
const MARCH_REPORT_INSTANT = "2025-04-01T12:00:00.000Z"

const server = createTestServer()

beforeEach(() => server.clock.setTime(START_INSTANT))

async function createPendingOrder() {
	const fixture = await createTestFamily(server)
	const order = buildBillingOrder()
	server.receiptVerifier.setResult(order.receipt, { status: "pending" })
	await server.callFunction(fixture.parent, "verifySubscription", order)
	return { ...fixture, order }
}

/** Najma Plus is active for 30 days from START_INSTANT. */
async function createPlusFamily(balances?: { parentMinor?: number; childMinor?: number }) {
	const fixture = await createFundedFamily(server, balances)
	return { ...fixture, order: await activatePlus(server, fixture) }
}

function setSundayAllowance({ parent }: TestFamily, child: Child, amountMinor: number) {
	return server.callFunction(parent, "setAllowance", {
		childId: child.id,
		amountMinor,
		schedule: { frequency: "weekly", weekday: 0 },
	})
}

/** Layla gets 25.00 every Sunday, and the clock is at the first pay day. */
async function createDueAllowance(parentMinor: number) {
	const fixture = await createPlusFamily({ parentMinor })
	await setSundayAllowance(fixture, fixture.child, 2500)
	server.clock.setTime(FIRST_PAYMENT_INSTANT)
	return fixture
}

describe("verifyDueSubscriptions", () => {
	it("activates a pending order once the store accepts it", async () => {
		const fixture = await createPendingOrder()
		acceptReceipt(server, fixture.order)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "active" })
	})

	it("fails an order that is still pending after three days", async () => {
		const fixture = await createPendingOrder()
		server.clock.advanceTime(3 * DAY_MS)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "failed" })
	})

	it("extends a subscription that the store renewed", async () => {
		const fixture = await createPlusFamily()
		server.clock.advanceTime(30 * DAY_MS)
		acceptReceipt(server, fixture.order)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({
			status: "active",
			expiresAt: "2025-05-10T07:00:00.000Z",
		})
	})

	it("expires a subscription that the store did not renew", async () => {
		const fixture = await createPlusFamily()
		server.clock.advanceTime(30 * DAY_MS)

		await verifyDueSubscriptions(server)

		expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: "expired" })
	})

	it.each([
		["refused", 1, "expired"],
		["unavailable", 30.5, "active"],
		["unavailable", 31, "expired"],
	] as const)(
		"maps the verifier's %s on day %d to the status %s",
		async (verifierStatus, dayCount, expectedStatus) => {
			const fixture = await createPlusFamily()
			server.receiptVerifier.setResult(fixture.order.receipt, { status: verifierStatus })
			server.clock.advanceTime(dayCount * DAY_MS)

			await verifyDueSubscriptions(server)

			expect(await getCurrentSubscription(server, fixture)).toMatchObject({ status: expectedStatus })
		},
	)

	it("notifies the owner when a pending order is activated", async () => {
		const { parent, order } = await createPendingOrder()
		acceptReceipt(server, order)

		await verifyDueSubscriptions(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["subscriptionActivated"])
	})

	it("notifies the owner when a pending order fails", async () => {
		const { parent } = await createPendingOrder()
		server.clock.advanceTime(3 * DAY_MS)

		await verifyDueSubscriptions(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["subscriptionFailed"])
	})

	it.each([
		["subscriptionRenewed", 30],
		["subscriptionExpired", 0],
	])("sends %s when the store reports %i more days at the period's end", async (expectedKind, dayCount) => {
		const { parent, order } = await createPlusFamily()
		server.clock.advanceTime(30 * DAY_MS)
		acceptReceipt(server, order, dayCount)

		await verifyDueSubscriptions(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["subscriptionActivated", expectedKind])
	})
})

describe("payAllowances", () => {
	it("pays once when two runs overlap", async () => {
		const { child } = await createDueAllowance(10_000)

		await Promise.all([payAllowances(server), payAllowances(server)])

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 7500, childMinor: 2500 })
	})

	it.each([
		[0, 2500],
		[6, 2500],
		[7, 5000],
	])("run again %i days later has paid a total of %i", async (dayCount, expectedMinor) => {
		const { child } = await createDueAllowance(10_000)
		await payAllowances(server)
		server.clock.advanceTime(dayCount * DAY_MS)

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ childMinor: expectedMinor })
	})

	it("notifies the owner of an insufficient balance once per period", async () => {
		const { parent } = await createDueAllowance(1000)
		await payAllowances(server)

		await payAllowances(server)

		expect(await server.listNotifications(parent)).toMatchObject([
			{ body: { en: "Balance too low: need SAR 15.00 more. We’ll pay it after you top up." } },
			{ kind: "subscriptionActivated" },
		])
	})

	it("pays a waiting allowance after a top-up", async () => {
		const { child } = await createDueAllowance(1000)
		await payAllowances(server)
		await server.database.runTransaction((transaction) =>
			postParentWalletEntry(transaction, child, buildMoneyEntry(1500)),
		)

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 0, childMinor: 2500 })
	})

	it("pays nothing after Najma Plus has ended", async () => {
		const { child } = await createDueAllowance(10_000)
		server.clock.advanceTime(28 * DAY_MS)

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ childMinor: 0 })
	})

	it("pays nothing after the owner stops the allowance", async () => {
		const { parent, child } = await createDueAllowance(10_000)
		await server.callFunction(parent, "stopAllowance", { childId: child.id })

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ childMinor: 0 })
	})
})

describe("payAllowances for siblings", () => {
	/** Layla's 25.00 and the `siblingMinor` of Omar, who was added after her, are both due. */
	async function createSiblingAllowances(parentMinor: number, siblingMinor: number) {
		const fixture = await createPlusFamily({ parentMinor })
		const sibling = await createTestChild(server, fixture, { name: "Omar Haddad" })
		await setSundayAllowance(fixture, fixture.child, 2500)
		await setSundayAllowance(fixture, sibling, siblingMinor)
		server.clock.setTime(FIRST_PAYMENT_INSTANT)
		return { ...fixture, sibling }
	}

	async function listWalletBalances(children: Child[]) {
		return Promise.all(children.map(async (child) => (await getBalances(server, child)).childMinor))
	}

	async function listShortfalls({ parent }: TestFamily) {
		const notifications = await server.listNotifications(parent)
		return notifications
			.filter(({ kind }) => kind === "allowanceUnfunded")
			.map(({ body }) => /SAR \d+\.\d+/.exec(body.en)?.[0])
			.sort()
	}

	it("pays the child who was added first when the wallet covers either but not both", async () => {
		const { child, sibling } = await createSiblingAllowances(3000, 1000)

		await payAllowances(server)

		expect(await listWalletBalances([child, sibling])).toEqual([2500, 0])
	})

	it("pays a later child when the wallet cannot cover the first", async () => {
		const { child, sibling } = await createSiblingAllowances(2000, 1000)

		await payAllowances(server)

		expect(await listWalletBalances([child, sibling])).toEqual([0, 1000])
	})

	it("reports the shortfall that remains after a sibling is paid", async () => {
		const fixture = await createSiblingAllowances(2000, 1000)

		await payAllowances(server)

		expect(await listShortfalls(fixture)).toEqual(["SAR 15.00"])
	})

	it("counts the balance towards only one of two shortfalls", async () => {
		const fixture = await createSiblingAllowances(500, 1000)

		await payAllowances(server)

		expect(await listShortfalls(fixture)).toEqual(["SAR 10.00", "SAR 20.00"])
	})
})

describe("issueProgressReports", () => {
	function listReports({ child }: TestFamily) {
		return server.listWhere(certificatesCollection, "childId", child.id)
	}

	it("issues one report after the month ends, however often it runs", async () => {
		const fixture = await createPlusFamily({ childMinor: 5000 })
		await issueProgressReports(server)
		server.clock.setTime(MARCH_REPORT_INSTANT)
		await issueProgressReports(server)

		await issueProgressReports(server)

		expect(await listReports(fixture)).toMatchObject([
			{ id: `${fixture.child.id}_progress_2025-03`, kind: "report", schoolId: null },
		])
	})

	it("issues none after Najma Plus has ended", async () => {
		const fixture = await createFundedFamily(server, { childMinor: 5000 })
		await activatePlus(server, fixture, 5)
		await issueProgressReports(server)
		server.clock.setTime(MARCH_REPORT_INSTANT)

		await issueProgressReports(server)

		expect(await listReports(fixture)).toEqual([])
	})
})

describe("getProgressFigures", () => {
	it("totals the month's money net of refunds", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 10_000 })
		await server.callFunction(parent, "transferToChild", buildMoneyRequest(child, 5000))
		await createSavingsGoal(server, child, { savedMinor: 1500 })
		await server.database.runTransaction(async (transaction) => {
			await postChildWalletEntry(transaction, child.id, buildMoneyEntry(-1200, "purchase"))
			await postChildWalletEntry(transaction, child.id, buildMoneyEntry(350, "refund"))
		})

		const figures = await getProgressFigures(server.database, child, "2025-03")

		expect(figures).toMatchObject({ receivedMinor: 5000, savedMinor: 1500, spentMinor: 850 })
	})

	it("counts the month's tasks with the stars that they earned", async () => {
		const { parent, child } = await createTestFamily(server)
		const taskIds: string[] = []
		for (const dueDate of ["2025-03-11", "2025-03-31", "2025-04-01"]) {
			const input = { requestId: randomUUID(), childIds: [child.id], title: "Read", dueDate }
			const result = await server.callFunction(parent, "createTask", {
				...input,
				reward: { type: "points", starCount: 10 },
			})
			taskIds.push(...result.taskIds)
		}
		await server.callFunction(parent, "markTaskDone", { taskId: taskIds[0]!, childId: child.id, revision: 0 })

		const figures = await getProgressFigures(server.database, child, "2025-03")

		expect(figures).toMatchObject({ dueTaskCount: 2, approvedTaskCount: 1, earnedStarCount: 10 })
	})

	it("starts the month at midnight in the school's time zone", async () => {
		server.clock.setTime("2025-03-31T21:30:00.000Z")
		const { child } = await createFundedFamily(server, { childMinor: 5000 })

		const figures = await getProgressFigures(server.database, child, "2025-04")

		expect(figures.receivedMinor).toBe(5000)
	})
})
