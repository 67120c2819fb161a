import {
	type Child,
	formatGoalReward,
	getFirstName,
	type Goal,
	type GoalReward,
	joinDetails,
	type Translate,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { getApprovalRecord } from "../tasks/approvalQueue"

function formatGoalWithTarget(goal: Goal, t: Translate): string {
	return joinDetails(goal.title, t("common.stars", { count: goal.targetStars }))
}

export function notifyGoalSet(transaction: Transaction, goal: Goal): void {
	notifyUsers(transaction, [goal.childId], {
		kind: "goalSet",
		childId: goal.childId,
		renderText: (t) => ({ title: t("rewards.notifications.goalSet"), body: formatGoalWithTarget(goal, t) }),
	})
}

export function notifyGoalReached(
	transaction: Transaction,
	goal: Goal,
	child: Child,
	adultIds: string[],
): void {
	const audiences = [
		{ userIds: [child.id], titleKey: "rewards.notifications.goalReachedChild" },
		{ userIds: adultIds, titleKey: "rewards.notifications.goalReachedAdult" },
	] as const
	for (const { userIds, titleKey } of audiences) {
		notifyUsers(transaction, [...userIds], {
			kind: goal.reward ? "goalRewardAwaiting" : "goalReached",
			childId: child.id,
			quotedRecord: goal.reward ? getApprovalRecord("goal", goal.id) : undefined,
			renderText: (t) => ({
				title: t(titleKey, { name: getFirstName(child.name) }),
				body: goal.reward
					? t("rewards.notifications.goalRewardAwaitingBody", { goal: goal.title })
					: formatGoalWithTarget(goal, t),
			}),
		})
	}
}

/** `grantedReward` is null for a decline. */
export function notifyGoalRewardDecided(
	transaction: Transaction,
	goal: Goal,
	grantedReward: GoalReward | null,
): void {
	notifyUsers(transaction, [goal.childId], {
		kind: "goalRewardDecided",
		childId: goal.childId,
		renderText: (t, language) =>
			grantedReward
				? {
						title: t("rewards.notifications.goalRewardGranted"),
						body: joinDetails(goal.title, formatGoalReward(grantedReward, t, language)),
					}
				: {
						title: t("rewards.notifications.goalRewardDeclined"),
						body: t("rewards.notifications.goalRewardDeclinedBody", { goal: goal.title }),
					},
	})
}
