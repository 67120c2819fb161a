import { addDays, getWeekday } from "@najma/domain"
import { generateSeriesTasks } from "../../functions/src/tasks/generateSeriesTasks"
import { SEED_ACCOUNTS } from "./accounts"
import type { SeedContext } from "./seedContext"
import {
	attachSeedPhoto,
	createSeedTask,
	decideSeedTask,
	markSeedTasksCelebrated,
	submitSeedTask,
} from "./taskCalls"

const { parent, teacher, layla, omar, noor } = SEED_ACCOUNTS
const STREAK_DAY_COUNT = 6
const DAILY = { frequency: "daily" } as const

const LAYLA_PAST_TASKS = [
	{ title: "Tidy my room", illustration: "teddyBear", starCount: 15, dueDayOffset: -5 },
	{ title: "Revise for the spelling test", illustration: "books", starCount: 20, dueDayOffset: -4 },
	{ title: "Fold the laundry", illustration: "basket", starCount: 8, dueDayOffset: -3 },
	{ title: "Finish the science poster", illustration: "microscope", starCount: 20, dueDayOffset: -2 },
	{ title: "Tidy the playroom", illustration: "broom", amountMinor: 1000, dueDayOffset: -1 },
] as const

function getLaylaSeriesTaskId(
	{ today }: SeedContext,
	illustration: "bed" | "openBook",
	dayOffset: number,
): string {
	return `${parent.id}_${illustration}_${layla.id}_${addDays(today, dayOffset)}`
}

/** Six complete days, worth 123 stars. */
async function seedLaylaStreak(context: SeedContext): Promise<void> {
	const series = { starCount: 5, dueDayOffset: -STREAK_DAY_COUNT, repeat: DAILY }
	context.setTime(-STREAK_DAY_COUNT, "06:30")
	await createSeedTask(context, layla, { ...series, title: "Make my bed", illustration: "bed" })
	await createSeedTask(context, layla, { ...series, title: "Read 20 minutes", illustration: "openBook" })

	for (let dayOffset = -STREAK_DAY_COUNT; dayOffset < 0; dayOffset += 1) {
		context.setTime(dayOffset, "07:00")
		await decideSeedTask(context, getLaylaSeriesTaskId(context, "bed", dayOffset), "markTaskDone")
		context.setTime(dayOffset, "17:30")
		await submitSeedTask(context, getLaylaSeriesTaskId(context, "openBook", dayOffset))
		context.setTime(dayOffset, "19:15")
		await decideSeedTask(context, getLaylaSeriesTaskId(context, "openBook", dayOffset), "approveTask")
		const pastTask = LAYLA_PAST_TASKS.find(({ dueDayOffset }) => dueDayOffset === dayOffset)
		if (pastTask)
			await decideSeedTask(context, await createSeedTask(context, layla, pastTask), "markTaskDone")

		context.setTime(dayOffset + 1, "00:00")
		await generateSeriesTasks(context)
	}
}

async function seedHomework(context: SeedContext): Promise<void> {
	context.setTime(-2, "12:30")
	const { assignmentId } = await context.callFunction(teacher, "createAssignment", {
		requestId: "fractions",
		grade: "4B",
		title: "Fractions, page 42",
		illustration: "abacus",
		dueDate: context.today,
	})
	await context.callFunction(teacher, "createAssignment", {
		requestId: "bean",
		grade: "4B",
		title: "Grow a bean plant",
		instructions: "Plant a bean in a cup and draw what you see each day.",
		illustration: "seedling",
		dueDate: addDays(context.today, 4),
	})
	const taskId = `${assignmentId}_${layla.id}`
	await context.callFunction(parent, "setTaskReward", { taskId, reward: { type: "points", starCount: 10 } })

	context.setTime(-1, "16:40")
	for (const index of [0, 1, 3, 4]) await submitSeedTask(context, `${assignmentId}_parent${index}_child`)
	await submitSeedTask(context, taskId)
	context.setTime(-1, "19:20")
	await decideSeedTask(context, taskId, "rejectTask", "Check question 4 once more")
	context.setTime(0, "07:05")
	await submitSeedTask(context, taskId)
	await attachSeedPhoto(context, taskId)
}

async function seedLaylaToday(context: SeedContext): Promise<void> {
	context.setTime(0, "07:10")
	await submitSeedTask(context, getLaylaSeriesTaskId(context, "bed", 0))
	await decideSeedTask(context, getLaylaSeriesTaskId(context, "bed", 0), "approveTask", "So neat")
	await createSeedTask(context, layla, {
		title: "Water the plants",
		instructions: "The balcony too. Half a jug each is enough.",
		illustration: "pottedPlant",
		starCount: 3,
		dueDayOffset: 0,
	})
	const carTaskId = await createSeedTask(context, layla, {
		title: "Help wash the car",
		illustration: "automobile",
		amountMinor: 2000,
		dueDayOffset: 0,
		repeat: { frequency: "weekly", weekdays: [getWeekday(context.today)] },
	})
	await submitSeedTask(context, carTaskId)
	await markSeedTasksCelebrated(context, layla)
}

/** Omar has an overdue and a rejected task. Noor has an approval that she has not seen yet. */
async function seedSiblings(context: SeedContext): Promise<void> {
	context.setTime(-1, "15:00")
	await createSeedTask(context, omar, {
		title: "Pack my school bag",
		illustration: "backpack",
		starCount: 3,
		dueDayOffset: -1,
	})
	const toysTaskId = await createSeedTask(context, omar, {
		title: "Put my toys away",
		illustration: "teddyBear",
		starCount: 5,
		dueDayOffset: 0,
	})
	const poemTaskId = await createSeedTask(context, omar, {
		title: "Learn the poem by heart",
		illustration: "scroll",
		starCount: 40,
		dueDayOffset: -1,
	})
	await decideSeedTask(context, poemTaskId, "markTaskDone")
	await markSeedTasksCelebrated(context, omar)

	context.setTime(0, "07:15")
	await submitSeedTask(context, toysTaskId)
	await decideSeedTask(context, toysTaskId, "rejectTask", "The blocks are still under the sofa")
	await submitSeedTask(
		context,
		await createSeedTask(context, omar, {
			title: "Feed the cat",
			illustration: "catFace",
			starCount: 3,
			dueDayOffset: 0,
			repeat: DAILY,
		}),
	)
	await createSeedTask(context, noor, {
		title: "Wash the dishes",
		illustration: "soap",
		starCount: 8,
		dueDayOffset: 0,
		repeat: DAILY,
	})
	const breakfastTaskId = await createSeedTask(context, noor, {
		title: "Make the family breakfast",
		illustration: "pancakes",
		starCount: 25,
		dueDayOffset: 0,
	})
	await submitSeedTask(context, breakfastTaskId)
	await decideSeedTask(context, breakfastTaskId, "approveTask", "Proud of you")
}

export async function seedTasks(context: SeedContext): Promise<void> {
	await seedLaylaStreak(context)
	await seedHomework(context)
	await seedLaylaToday(context)
	await seedSiblings(context)
}
