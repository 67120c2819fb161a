import { TEST_TODAY, type TestServer } from "../../../support/server"
import { CHILD_RULE, defineAreaAccess, OWNER_RULE } from "../accessRow"
import type { Accounts } from "../accounts"

const GIFT = { name: "Paint set", illustration: "artistPalette", starCost: 10 } as const
const GOAL = {
	title: "Zoo trip",
	illustration: "trophy",
	targetStars: 5000,
	reward: { type: "points", starCount: 5 },
} as const

async function createRecords(server: TestServer, { parent, child, childId }: Accounts) {
	const activeGoal = await server.callFunction(parent, "createGoal", {
		...GOAL,
		childId,
		requestId: "active",
	})
	const reachedGoal = await server.callFunction(parent, "createGoal", {
		...GOAL,
		childId,
		requestId: "reached",
		targetStars: 100,
	})
	const {
		taskIds: [taskId = ""],
	} = await server.callFunction(parent, "createTask", {
		requestId: "stars",
		childIds: [childId],
		title: "Read",
		dueDate: TEST_TODAY,
		reward: { type: "points", starCount: 100 },
	})
	await server.callFunction(parent, "markTaskDone", { taskId, childId, revision: 0 })

	const { giftId } = await server.callFunction(parent, "createGift", {
		...GIFT,
		childId,
		requestId: "available",
	})
	const requestedGift = await server.callFunction(parent, "createGift", {
		...GIFT,
		childId,
		requestId: "requested",
	})
	await server.callFunction(child, "redeemGift", { ...requestedGift, revision: 0 })
	return { activeGoal, reachedGoal, giftId, requestedGift: { ...requestedGift, revision: 1 } }
}

export const rewardsAccess = defineAreaAccess("rewards", createRecords, {
	createGift: { ...OWNER_RULE, buildInput: ({ childId }) => ({ ...GIFT, childId, requestId: "new" }) },
	updateGift: { ...OWNER_RULE, buildInput: ({ giftId }) => ({ ...GIFT, giftId, childId: null }) },
	deleteGift: { ...OWNER_RULE, buildInput: ({ giftId }) => ({ giftId }) },
	redeemGift: { ...CHILD_RULE, buildInput: ({ giftId }) => ({ giftId, revision: 0 }) },
	redeemGiftForChild: {
		...OWNER_RULE,
		buildInput: ({ giftId, childId }) => ({ giftId, childId, revision: 0 }),
	},
	cancelRedemption: { ...CHILD_RULE, buildInput: ({ requestedGift }) => requestedGift },
	decideRedemption: {
		...OWNER_RULE,
		buildInput: ({ requestedGift }) => ({ ...requestedGift, isApproved: true }),
	},
	createGoal: { ...OWNER_RULE, buildInput: ({ childId }) => ({ ...GOAL, childId, requestId: "new" }) },
	updateGoal: {
		...OWNER_RULE,
		buildInput: ({ activeGoal, giftId }) => ({ ...GOAL, ...activeGoal, reward: { type: "gift", giftId } }),
	},
	deleteGoal: { ...OWNER_RULE, buildInput: ({ activeGoal }) => activeGoal },
	decideGoalReward: {
		...OWNER_RULE,
		buildInput: ({ reachedGoal }) => ({ ...reachedGoal, isApproved: true }),
	},
})
