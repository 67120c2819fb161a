import {
	buildReleasedGift,
	giftsCollection,
	goalsCollection,
	queryOpenGoals,
	starTransactionsCollection,
} from "@najma/domain"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { dequeueApproval } from "../tasks/approvalQueue"

const EMPTY_TEXT = { en: "", ar: "" }

export const rewardsLifecycle: LifecycleHooks = {
	// A money reward is in the school's currency, so it ends with the enrollment. The goal stays.
	async onChildLeaveSchool(transaction, child) {
		const openGoals = await transaction.list(queryOpenGoals(child.familyId, child.id))
		for (const goal of openGoals.filter(({ reward }) => reward?.type === "wallet")) {
			transaction.update(goalsCollection, goal.id, { reward: null })
			if (goal.status === "awaiting") {
				transaction.update(goalsCollection, goal.id, { status: "completed" })
				await dequeueApproval(transaction, { kind: "goal", refId: goal.id, childId: child.id })
			}
		}
	},

	async onChildDelete({ database }, child) {
		for await (const gifts of database.listPagesWhere(giftsCollection, "childId", child.id)) {
			await database.runTransaction((transaction) => {
				for (const gift of gifts) {
					if (gift.isShared && gift.status !== "granted")
						transaction.set(giftsCollection, buildReleasedGift(gift))
					else transaction.delete(giftsCollection, gift.id)
				}
			})
		}
		await database.deleteWhere(goalsCollection, "childId", child.id)
		await database.updateWhere(starTransactionsCollection, "childId", child.id, {
			title: EMPTY_TEXT,
			subtitle: EMPTY_TEXT,
		})
	},

	onFamilyDelete: ({ database }, familyId) => database.deleteWhere(giftsCollection, "familyId", familyId),
}
