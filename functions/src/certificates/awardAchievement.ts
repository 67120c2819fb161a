import {
	buildGoalWording,
	buildMilestoneWording,
	buildSavingsWording,
	certificateSummariesCollection,
	type Child,
	getCrossedMilestones,
	type Milestone,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { issueFamilyDocument } from "./issueFamilyDocument"

type AchievementEvent =
	/** The number of approved tasks, or of days in the streak, before and after the caller's change. */
	| { type: "tasks" | "streak"; previousCount: number; count: number }
	| { type: "goal"; goalId: string; title: string; targetStars: number }
	| { type: "savings"; goalId: string; title: string; targetMinor: number }

async function awardMilestone(transaction: Transaction, child: Child, milestone: Milestone): Promise<void> {
	await issueFamilyDocument(transaction, child, milestone.id, buildMilestoneWording(milestone))
	const { milestones } = await transaction.get(certificateSummariesCollection, child.id)
	transaction.update(certificateSummariesCollection, child.id, {
		milestones: { ...milestones, [milestone.type]: Math.max(milestones[milestone.type], milestone.target) },
	})
}

/**
 * Issues the achievements that `event` earns, each at most once per child, in the caller's transaction.
 * A count that crosses no milestone costs no read. Calls for one child must not overlap.
 */
export async function awardAchievement(
	transaction: Transaction,
	child: Child,
	event: AchievementEvent,
): Promise<void> {
	if (event.type === "goal") {
		const wording = buildGoalWording(event.title, event.targetStars)
		await issueFamilyDocument(transaction, child, `goal_${event.goalId}`, wording)
	} else if (event.type === "savings") {
		const wording = buildSavingsWording(event.title, event.targetMinor, child.currency)
		await issueFamilyDocument(transaction, child, `savings_${event.goalId}`, wording)
	} else {
		for (const milestone of getCrossedMilestones(event.type, event.previousCount, event.count)) {
			await awardMilestone(transaction, child, milestone)
		}
	}
}
