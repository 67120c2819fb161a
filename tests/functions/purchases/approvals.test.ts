import { approvalsCollection, childrenCollection, MINUTE_MS, purchasesCollection } from "@najma/domain"
import { declineExpiredPurchases } from "../../../functions/src/purchases/declineExpiredPurchases"
import { createTestServer, TEST_NOW } from "../../support/server"
import { createTestStore } from "../../support/store"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

async function createAwaitingPurchase() {
	const store = await createTestStore(server)
	const { purchaseId } = await store.sellItem("paints")
	return {
		...store,
		purchaseId,
		decidePurchase: (isApproved: boolean) =>
			server.callFunction(store.parent, "decidePurchase", { purchaseId, isApproved }),
		getPurchase: () => server.database.get(purchasesCollection, purchaseId),
		listApprovals: () => server.listWhere(approvalsCollection, "childId", store.child.id),
	}
}

describe("a purchase over the daily limit", () => {
	it("debits nothing", async () => {
		const { getChild } = await createAwaitingPurchase()
		expect(await getChild()).toMatchObject({ walletMinor: 5000, dailySpending: null })
	})

	it("joins the family's approval queue for 30 minutes", async () => {
		const { listApprovals, purchaseId } = await createAwaitingPurchase()
		expect(await listApprovals()).toMatchObject([
			{ kind: "purchase", refId: purchaseId, amountMinor: 1800, expiresAt: "2027-03-09T07:30:00.000Z" },
		])
	})

	it("cannot be handed over", async () => {
		const { clerk, purchaseId } = await createAwaitingPurchase()
		await expect(server.callFunction(clerk, "handOverPurchase", { purchaseId })).rejects.toMatchObject({
			code: "order-not-collectable",
		})
	})

	it("is refused while five others are waiting", async () => {
		const store = await createTestStore(server, {
			child: { approvalCounts: { task: 0, gift: 0, goal: 0, purchase: 5 } },
		})
		await expect(store.sellItem("paints")).rejects.toMatchObject({ code: "too-many-purchase-requests" })
	})
})

describe("decidePurchase", () => {
	it("debits once when an approval is retried", async () => {
		const { decidePurchase, getChild } = await createAwaitingPurchase()
		await decidePurchase(true)
		await decidePurchase(true)
		expect(await getChild()).toMatchObject({
			walletMinor: 3200,
			dailySpending: { amountMinor: 1800 },
			approvalCounts: { purchase: 0 },
		})
	})

	it.each([
		[true, "purchaseApproved"],
		[false, "purchaseDeclined"],
	])("notifies the child when isApproved is %s", async (isApproved, kind) => {
		const { decidePurchase, child } = await createAwaitingPurchase()
		await decidePurchase(isApproved)
		expect(await server.listNotificationKinds(child)).toEqual([kind])
	})

	it("refuses an approval at 30 minutes although the job has not run", async () => {
		const { decidePurchase, getChild } = await createAwaitingPurchase()
		server.clock.advanceTime(30 * MINUTE_MS)
		await expect(decidePurchase(true)).rejects.toMatchObject({ code: "purchase-expired" })
		expect(await getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("refuses an approval after the child cancelled the request", async () => {
		const { decidePurchase, child, purchaseId } = await createAwaitingPurchase()
		await server.callFunction(child, "cancelPurchaseRequest", { purchaseId })
		await expect(decidePurchase(true)).rejects.toMatchObject({ code: "purchase-already-decided" })
	})

	it("leaves the purchase awaiting when the balance has become insufficient", async () => {
		const { decidePurchase, getPurchase, child } = await createAwaitingPurchase()
		await server.updateDocument(childrenCollection, child.id, { walletMinor: 1500 })
		await expect(decidePurchase(true)).rejects.toMatchObject({ details: { shortfallMinor: 300 } })
		expect(await getPurchase()).toMatchObject({ status: "awaiting" })
	})
})

describe("declineExpiredPurchases", () => {
	it.each([
		[29, { status: "awaiting", declineReason: null }],
		[30, { status: "declined", declineReason: "expired" }],
	])("after %i minutes leaves %j", async (minuteCount, expectedFields) => {
		const { getPurchase } = await createAwaitingPurchase()
		server.clock.advanceTime(minuteCount * MINUTE_MS)
		await declineExpiredPurchases(server)
		expect(await getPurchase()).toMatchObject(expectedFields)
	})

	it("notifies the owner once when it runs twice", async () => {
		const { parent } = await createAwaitingPurchase()
		server.clock.advanceTime(31 * MINUTE_MS)
		await declineExpiredPurchases(server)
		await declineExpiredPurchases(server)
		expect(await server.listNotificationKinds(parent)).toEqual(["purchaseAwaiting", "purchaseExpired"])
	})

	it("leaves an approved purchase as it is", async () => {
		const { decidePurchase, getPurchase } = await createAwaitingPurchase()
		await decidePurchase(true)
		server.clock.advanceTime(31 * MINUTE_MS)
		await declineExpiredPurchases(server)
		expect(await getPurchase()).toMatchObject({ status: "approved" })
	})
})
