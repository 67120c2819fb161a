import {
	addDays,
	childrenCollection,
	getSuggestedTarget,
	getTaskReference,
	type OperationInput,
	tasksCollection,
} from "@najma/domain"
import { refreshStreak } from "../../functions/src/tasks/streaks"
import { SEED_ACCOUNTS } from "./accounts"
import type { SeedContext } from "./seedContext"

type SeedChild = { id: string }
type SeedGoal = Omit<OperationInput<"createGoal">, "childId" | "targetStars">

const { parent, layla, omar, noor } = SEED_ACCOUNTS

const GIFTS: OperationInput<"createGift">[] = [
	{ requestId: "ice-cream", name: "Ice cream", illustration: "softIceCream", starCost: 30, childId: null },
	{ requestId: "film-night", name: "Film night", illustration: "popcorn", starCost: 60, childId: null },
	{
		requestId: "paint-set",
		name: "Paint set",
		illustration: "artistPalette",
		starCost: 120,
		childId: layla.id,
	},
	{ requestId: "bike", name: "New bike", illustration: "bicycle", starCost: 500, childId: layla.id },
	{ requestId: "football", name: "Football", illustration: "soccerBall", starCost: 150, childId: omar.id },
	{ requestId: "headphones", name: "Headphones", illustration: "headphone", starCost: 300, childId: noor.id },
	{ requestId: "dinner", name: "Choose dinner", illustration: "pizza", starCost: 40, childId: null },
]

async function earnStars(
	context: SeedContext,
	child: SeedChild,
	dayOffset: number,
	title: string,
	starCount: number,
): Promise<void> {
	context.setTime(dayOffset, "17:00")
	const { taskIds } = await context.callFunction(parent, "createTask", {
		requestId: `chore${dayOffset}`,
		childIds: [child.id],
		title,
		illustration: "broom",
		dueDate: addDays(context.today, dayOffset),
		reward: { type: "points", starCount },
	})
	for (const taskId of taskIds) {
		await context.callFunction(
			parent,
			"markTaskDone",
			getTaskReference(await context.database.get(tasksCollection, taskId)),
		)
		const approvedTask = await context.database.get(tasksCollection, taskId)
		await context.callFunction(child, "markTasksCelebrated", { tasks: [getTaskReference(approvedTask)] })
	}
	// The approval counted the streak as of `dayOffset`, which is before the tasks that are already seeded.
	context.setTime(0, "23:59")
	await context.database.runTransaction((transaction) => refreshStreak(transaction, child.id))
}

/** Sets a goal between `extraStars` and `extraStars` + 9 above the child's balance. */
async function setGoal(
	context: SeedContext,
	child: SeedChild,
	extraStars: number,
	goal: SeedGoal,
): Promise<void> {
	const { starBalance } = await context.database.get(childrenCollection, child.id)
	await context.callFunction(parent, "createGoal", {
		...goal,
		childId: child.id,
		targetStars: getSuggestedTarget(starBalance, extraStars),
	})
}

/** Layla earns here exactly what she spends here, so her balance stays as the task history left it. */
async function seedGifts(context: SeedContext): Promise<void> {
	context.setTime(-45, "20:00")
	for (const gift of GIFTS) await context.callFunction(parent, "createGift", gift)
	await earnStars(context, layla, -44, "Sort out the storeroom", 50)
	await earnStars(context, layla, -37, "Help repaint the garden fence", 50)

	context.setTime(-4, "18:10")
	await context.callFunction(layla, "redeemGift", { giftId: `${parent.id}_dinner`, revision: 0 })
	await context.callFunction(parent, "decideRedemption", {
		giftId: `${parent.id}_dinner`,
		revision: 1,
		isApproved: true,
	})
	context.setTime(0, "08:15")
	await context.callFunction(layla, "redeemGift", { giftId: `${parent.id}_film-night`, revision: 0 })
}

async function seedGoals(context: SeedContext): Promise<void> {
	context.setTime(-42, "20:00")
	await setGoal(context, layla, 20, {
		requestId: "aquarium",
		title: "Trip to the aquarium",
		illustration: "tropicalFish",
		reward: null,
	})
	await setGoal(context, omar, 10, {
		requestId: "cinema",
		title: "Cinema trip",
		illustration: "clapperBoard",
		reward: null,
	})
	await setGoal(context, noor, 10, {
		requestId: "star-of-the-month",
		title: "Star of the month",
		illustration: "crown",
		reward: { type: "wallet", amountMinor: 2500 },
	})

	await earnStars(context, omar, -6, "Help clean the balcony", 20)
	await setGoal(context, omar, 60, {
		requestId: "camping",
		title: "Camping night",
		illustration: "camping",
		reward: { type: "gift", giftId: `${parent.id}_football` },
	})
	await earnStars(context, noor, -1, "Organise the bookshelves", 20)
}

export async function seedRewards(context: SeedContext): Promise<void> {
	await seedGifts(context)
	await seedGoals(context)
}
