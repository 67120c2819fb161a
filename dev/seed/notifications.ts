import { DAY_MS, notificationsCollection, WHOLE_SCHOOL } from "@najma/domain"
import { SEED_ACCOUNTS } from "./accounts"
import type { SeedContext } from "./seedContext"

const { admin, teacher } = SEED_ACCOUNTS

const ANNOUNCEMENTS = [
	{
		author: admin,
		dayOffset: -6,
		requestId: "uniform",
		audience: WHOLE_SCHOOL,
		title: "الزي الشتوي يبدأ الأحد",
		body: "نذكّر الأهالي الكرام بأن الزي الشتوي يبدأ يوم الأحد. السترات متوفرة في متجر المدرسة بجميع المقاسات.",
	},
	{
		author: admin,
		dayOffset: -3,
		requestId: "gate",
		audience: WHOLE_SCHOOL,
		title: "Pickup moves to the north gate",
		body: "The south car park is being resurfaced for two weeks. Please use the north gate at dismissal, and have your pickup code ready.",
	},
	{
		author: teacher,
		dayOffset: -1,
		requestId: "trip",
		audience: "4B",
		title: "Science museum trip",
		body: "We leave at 8:00 on Thursday and return before dismissal.\n\nPlease pack a water bottle, a light snack and a hat. Lunch is provided.",
	},
]

/** Marks what is older than a day as read, as its recipients would have. */
async function markOldNotificationsRead({ database }: SeedContext): Promise<void> {
	const readAt = new Date(Date.now() - DAY_MS).toISOString()
	for await (const page of database.listPages({
		collection: notificationsCollection,
		where: [["createdAt", "<", readAt]],
		limit: 400,
	})) {
		await database.runTransaction((transaction) =>
			page.forEach(({ id }) => transaction.update(notificationsCollection, id, { readAt })),
		)
	}
}

export async function seedNotifications(context: SeedContext): Promise<void> {
	for (const { author, dayOffset, ...input } of ANNOUNCEMENTS) {
		context.setTime(dayOffset, "10:15")
		await context.callFunction(author, "postAnnouncement", input)
	}
	await markOldNotificationsRead(context)
}
