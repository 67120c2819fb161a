import { MINUTE_MS, queryApprovals } from "@najma/domain"
import { markApprovalNotificationsRead } from "../../../functions/src/tasks/approvalQueue"
import type { TestFamily } from "../../support/builders"
import { createRewardsFixture } from "../../support/rewards"
import { createTestServer, TEST_NOW } from "../../support/server"
import { createTestStore } from "../../support/store"
import { createTaskFixture } from "../../support/tasks"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

function listQueueRows({ family }: TestFamily) {
	return server.database.list(queryApprovals(family.id, null))
}

describe("deciding a purchase by its queue row", () => {
	/** Layla has 50.00 and has asked for paints at 18.00. */
	async function decideQueuedPurchase(isApproved: boolean) {
		const store = await createTestStore(server)
		await store.sellItem("paints")
		const [row] = await listQueueRows(store)
		await server.callFunction(store.parent, "decidePurchase", { purchaseId: row!.refId, isApproved })
		return store
	}

	it.each([
		[3200, true],
		[5000, false],
	])("leaves walletMinor=%i when isApproved is %s", async (expectedMinor, isApproved) => {
		const { getChild } = await decideQueuedPurchase(isApproved)

		expect((await getChild()).walletMinor).toBe(expectedMinor)
	})

	it.each([true, false])("empties the queue when isApproved is %s", async (isApproved) => {
		const store = await decideQueuedPurchase(isApproved)

		expect(await listQueueRows(store)).toEqual([])
		expect((await store.getChild()).approvalCounts.purchase).toBe(0)
	})
})

describe("deciding a goal reward by its queue row", () => {
	/** Layla has reached a goal with 50 stars, and its reward is 10 more. */
	async function decideQueuedReward(isApproved: boolean) {
		const fixture = await createRewardsFixture(server)
		await fixture.createReachedGoal({ type: "points", starCount: 10 })
		const [row] = await listQueueRows(fixture)
		await server.callFunction(fixture.parent, "decideGoalReward", { goalId: row!.refId, isApproved })
		return fixture
	}

	it.each([
		[60, true],
		[50, false],
	])("leaves %i stars when isApproved is %s", async (expectedStarCount, isApproved) => {
		const { getChild } = await decideQueuedReward(isApproved)

		expect((await getChild()).starBalance).toBe(expectedStarCount)
	})

	it.each([true, false])("empties the queue when isApproved is %s", async (isApproved) => {
		const fixture = await decideQueuedReward(isApproved)

		expect(await listQueueRows(fixture)).toEqual([])
		expect((await fixture.getChild()).approvalCounts.goal).toBe(0)
	})
})

describe("markApprovalNotificationsRead", () => {
	async function queueTask() {
		const fixture = await createTaskFixture(server)
		await fixture.createSubmittedTask()
		return fixture
	}

	async function queuePurchase() {
		const store = await createTestStore(server)
		await store.sellItem("paints")
		return store
	}

	async function queueGift() {
		const fixture = await createRewardsFixture(server, 30)
		await fixture.createRequestedGift()
		return fixture
	}

	async function queueGoalReward() {
		const fixture = await createRewardsFixture(server)
		await fixture.createReachedGoal({ type: "points", starCount: 10 })
		return fixture
	}

	it.each([
		["taskSubmitted", queueTask],
		["purchaseAwaiting", queuePurchase],
		["giftRequested", queueGift],
		["goalRewardAwaiting", queueGoalReward],
	])("marks the owner's %s as read", async (kind, queueRequest) => {
		const fixture = await queueRequest()
		const [row] = await listQueueRows(fixture)

		await markApprovalNotificationsRead(server, row!)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([{ kind, readAt: TEST_NOW }])
	})

	it("leaves the notification of a later submission unread", async () => {
		const fixture = await createTaskFixture(server)
		const task = await fixture.createSubmittedTask()
		const [firstRow] = await listQueueRows(fixture)
		server.clock.advanceTime(MINUTE_MS)
		await fixture.submitTask(await fixture.decideTask("rejectTask", task))

		await markApprovalNotificationsRead(server, firstRow!)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([
			{ readAt: null },
			{ readAt: "2027-03-09T07:01:00.000Z" },
		])
	})
})
