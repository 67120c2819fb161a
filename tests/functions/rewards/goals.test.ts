import { certificatesCollection, type OperationInput, parentWalletsCollection } from "@najma/domain"
import { postStarEntry } from "../../../functions/src/rewards/starLedger"
import { leaveSchool } from "../../../functions/src/school/enrollment"
import { createRewardsFixture, REWARD_ENTRY, type RewardsFixture } from "../../support/rewards"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()
const MONEY_REWARD = { type: "wallet", amountMinor: 2000 } as const
const STAR_REWARD = { type: "points", starCount: 10 } as const
let fixture: RewardsFixture

beforeEach(async () => {
	fixture = await createRewardsFixture(server)
})

describe("createGoal", () => {
	it("stores the lowest target on the child", async () => {
		await fixture.createGoal({ targetStars: 50 })

		await fixture.createGoal({ targetStars: 80 })

		expect(await fixture.getChild()).toMatchObject({ nextGoalStars: 50 })
	})

	it("rejects a target that the balance already meets", async () => {
		await fixture.postStars(50)

		await expect(fixture.createGoal({ targetStars: 50 })).rejects.toMatchObject({
			code: "goal-target-too-low",
		})
	})

	it("rejects the 11th open goal", async () => {
		for (let index = 0; index < 10; index += 1) await fixture.createGoal()

		await expect(fixture.createGoal()).rejects.toMatchObject({ code: "too-many-goals" })
	})

	it("reserves a gift reward once when the request is sent twice", async () => {
		const giftId = await fixture.createGift()
		await fixture.createGoal({ requestId: "request", reward: { type: "gift", giftId } })

		await fixture.createGoal({ requestId: "request", reward: { type: "gift", giftId } })

		expect(await fixture.findGift(giftId)).toMatchObject({ status: "reserved", revision: 1 })
	})
})

describe("updateGoal", () => {
	function updateGoal(goalId: string, fields: Partial<OperationInput<"updateGoal">>) {
		return server.callFunction(fixture.parent, "updateGoal", {
			goalId,
			title: "Zoo",
			illustration: "camel",
			targetStars: 70,
			reward: null,
			...fields,
		})
	}

	it("moves the child's next target", async () => {
		await updateGoal(await fixture.createGoal(), { targetStars: 70 })

		expect(await fixture.getChild()).toMatchObject({ nextGoalStars: 70 })
	})

	it("keeps the reservation of an unchanged gift reward", async () => {
		const reward = { type: "gift", giftId: await fixture.createGift() } as const

		await updateGoal(await fixture.createGoal({ reward }), { reward })

		expect(await fixture.findGift(reward.giftId)).toMatchObject({ status: "reserved" })
	})

	it("rejects a reached goal", async () => {
		await expect(updateGoal(await fixture.createReachedGoal(null), {})).rejects.toMatchObject({
			code: "goal-already-reached",
		})
	})
})

describe("deleteGoal", () => {
	it("clears the child's next target", async () => {
		await server.callFunction(fixture.parent, "deleteGoal", { goalId: await fixture.createGoal() })

		expect(await fixture.getChild()).toMatchObject({ nextGoalStars: null })
	})

	it("releases a gift reward", async () => {
		const giftId = await fixture.createGift()
		const goalId = await fixture.createGoal({ reward: { type: "gift", giftId } })

		await server.callFunction(fixture.parent, "deleteGoal", { goalId })

		expect(await fixture.findGift(giftId)).toMatchObject({ status: "available" })
	})
})

describe("a star credit", () => {
	it("runs no query below the next target", async () => {
		await fixture.createGoal()

		const queryCount = await server.database.runTransaction(async (transaction) => {
			const listSpy = jest.spyOn(transaction, "list")
			await postStarEntry(transaction, fixture.child.id, { ...REWARD_ENTRY, starCount: 49 })
			return listSpy.mock.calls.length
		})

		expect(queryCount).toBe(0)
	})

	it("reaches a goal whose target it meets", async () => {
		const goalId = await fixture.createGoal()

		await fixture.postStars(50)

		expect(await fixture.findGoal(goalId)).toMatchObject({ status: "completed", reachedAt: TEST_NOW })
	})

	it("moves the next target past every goal that it meets", async () => {
		for (const targetStars of [20, 40, 90]) await fixture.createGoal({ targetStars })

		await fixture.postStars(50)

		expect(await fixture.getChild()).toMatchObject({ nextGoalStars: 90 })
	})

	it("issues the goal's achievement", async () => {
		await fixture.createReachedGoal(null)

		expect(await server.listWhere(certificatesCollection, "childId", fixture.child.id)).toMatchObject([
			{ kind: "achievement" },
		])
	})

	it.each(["parent", "guardian", "child"] as const)("notifies the %s about a reached goal", async (role) => {
		await fixture.createReachedGoal(null)

		expect(await server.listNotifications(fixture[role])).toContainEqual(
			expect.objectContaining({ kind: "goalReached" }),
		)
	})

	it("adds the goal's reward to the approval queue", async () => {
		const goalId = await fixture.createReachedGoal(MONEY_REWARD)

		expect(await fixture.listApprovals()).toMatchObject([{ kind: "goal", refId: goalId, amountMinor: 2000 }])
	})

	it("reaches a goal once when the balance falls and rises again", async () => {
		await fixture.createGoal({ targetStars: 60 })
		await fixture.createReachedGoal(STAR_REWARD)
		await fixture.postStars(-30)

		await fixture.postStars(40)

		expect(await fixture.getChild()).toMatchObject({ approvalCounts: { goal: 1 } })
	})

	it("reaches each goal once when one transaction holds two credits", async () => {
		await fixture.createGoal({ targetStars: 20, reward: STAR_REWARD })
		await fixture.createGoal({ targetStars: 40, reward: STAR_REWARD })

		await server.database.runTransaction(async (transaction) => {
			await postStarEntry(transaction, fixture.child.id, { ...REWARD_ENTRY, starCount: 20 })
			await postStarEntry(transaction, fixture.child.id, { ...REWARD_ENTRY, starCount: 20 })
		})

		expect(await fixture.getChild()).toMatchObject({ approvalCounts: { goal: 2 } })
	})
})

describe("decideGoalReward", () => {
	function decideReward(goalId: string, isApproved: boolean) {
		return server.callFunction(fixture.parent, "decideGoalReward", { goalId, isApproved })
	}

	it("credits a star reward once when the approval is repeated", async () => {
		const goalId = await fixture.createReachedGoal(STAR_REWARD)
		await decideReward(goalId, true)

		await decideReward(goalId, true)

		expect(await fixture.getChild()).toMatchObject({ starBalance: 60 })
	})

	it("moves a money reward from the parent wallet to the child", async () => {
		await fixture.fundParentWallet(5000)

		await decideReward(await fixture.createReachedGoal(MONEY_REWARD), true)

		expect(await fixture.getChild()).toMatchObject({ walletMinor: 2000 })
		expect(await server.listWhere(parentWalletsCollection, "familyId", fixture.family.id)).toMatchObject([
			{ balanceMinor: 3000 },
		])
	})

	it("leaves the reward waiting when the parent balance is insufficient", async () => {
		await fixture.fundParentWallet(500)
		const goalId = await fixture.createReachedGoal(MONEY_REWARD)

		await expect(decideReward(goalId, true)).rejects.toMatchObject({
			code: "insufficient-balance",
			details: { shortfallMinor: 1500 },
		})

		expect(await fixture.findGoal(goalId)).toMatchObject({ status: "awaiting" })
	})

	it.each([
		["granted", true],
		["available", false],
	])("makes a gift reward %s when isApproved is %s", async (expectedStatus, isApproved) => {
		const giftId = await fixture.createGift()

		await decideReward(await fixture.createReachedGoal({ type: "gift", giftId }), isApproved)

		expect(await fixture.findGift(giftId)).toMatchObject({ status: expectedStatus })
	})

	it("rejects a goal that is not reached", async () => {
		await expect(decideReward(await fixture.createGoal({ reward: STAR_REWARD }), true)).rejects.toMatchObject(
			{ code: "goal-reward-not-waiting" },
		)
	})
})

describe("leaving the school", () => {
	it("cancels a waiting money reward", async () => {
		const goalId = await fixture.createReachedGoal(MONEY_REWARD)

		await server.database.runTransaction((transaction) => leaveSchool(transaction, fixture.child.id))

		expect(await fixture.findGoal(goalId)).toMatchObject({ status: "completed", reward: null })
		expect(await fixture.listApprovals()).toEqual([])
	})
})
