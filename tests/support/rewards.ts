import { randomUUID } from "node:crypto"
import {
	approvalsCollection,
	childrenCollection,
	giftsCollection,
	goalsCollection,
	localizeText,
	type OperationInput,
} from "@najma/domain"
import { postStarEntry } from "../../functions/src/rewards/starLedger"
import { postParentWalletEntry } from "../../functions/src/wallet/ledger"
import { createTestFamily } from "./builders"
import type { TestServer } from "./server"

export const REWARD_ENTRY = {
	type: "reward",
	refId: null,
	title: localizeText(() => "Make my bed"),
	subtitle: localizeText(() => "Task"),
	illustration: "bed",
} as const

/** Creates a family whose child has earned `starBalance` stars. */
export async function createRewardsFixture(server: TestServer, starBalance = 0) {
	const members = await createTestFamily(server)
	const { parent, child } = members
	const { database } = server

	function postStars(starCount: number) {
		return database.runTransaction((transaction) =>
			postStarEntry(transaction, child.id, { ...REWARD_ENTRY, starCount }),
		)
	}

	/** Creates the shared 30-star gift "Ice cream" unless `fields` differ, and returns its id. */
	async function createGift(fields: Partial<OperationInput<"createGift">> = {}) {
		const input = {
			requestId: randomUUID(),
			name: "Ice cream",
			illustration: "softIceCream",
			starCost: 30,
			childId: null,
			...fields,
		} as const
		return (await server.callFunction(parent, "createGift", input)).giftId
	}

	/** Creates the 50-star goal "Aquarium" unless `fields` differ, and returns its id. */
	async function createGoal(fields: Partial<OperationInput<"createGoal">> = {}) {
		const input = {
			requestId: randomUUID(),
			childId: child.id,
			title: "Aquarium",
			illustration: "tropicalFish",
			targetStars: 50,
			reward: null,
			...fields,
		} as const
		return (await server.callFunction(parent, "createGoal", input)).goalId
	}

	if (starBalance > 0) await postStars(starBalance)

	return {
		...members,
		postStars,
		createGift,
		createGoal,
		/** Returns the id of a 30-star gift that the child has requested. Its revision is 1. */
		async createRequestedGift() {
			const giftId = await createGift()
			await server.callFunction(child, "redeemGift", { giftId, revision: 0 })
			return giftId
		},
		/** Returns the id of a goal that a credit of 50 stars has reached. */
		async createReachedGoal(reward: OperationInput<"createGoal">["reward"]) {
			const goalId = await createGoal({ reward })
			await postStars(50)
			return goalId
		},
		fundParentWallet: (amountMinor: number) =>
			database.runTransaction((transaction) =>
				postParentWalletEntry(transaction, child, { ...REWARD_ENTRY, type: "topup", amountMinor }),
			),
		getChild: () => database.get(childrenCollection, child.id),
		findGift: (giftId: string) => database.find(giftsCollection, giftId),
		findGoal: (goalId: string) => database.find(goalsCollection, goalId),
		listApprovals: () => server.listWhere(approvalsCollection, "childId", child.id),
	}
}

export type RewardsFixture = Awaited<ReturnType<typeof createRewardsFixture>>
