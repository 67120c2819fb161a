import { AppError, type Child, type Goal } from "@najma/domain"

export function requireActiveGoal(goal: Goal): void {
	if (goal.status !== "active") {
		throw new AppError(
			"goal-already-reached",
			`goalId=${goal.id}: expected status "active", got "${goal.status}"`,
		)
	}
}

export function requireTargetAboveBalance(child: Child, targetStars: number): void {
	if (targetStars <= child.starBalance) {
		throw new AppError(
			"goal-target-too-low",
			`childId=${child.id}: targetStars=${targetStars} is not above starBalance=${child.starBalance}`,
		)
	}
}
