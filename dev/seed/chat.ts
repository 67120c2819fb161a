import { getThreadId } from "@najma/domain"
import { SEED_ACCOUNTS } from "./accounts"
import type { SeedContext } from "./seedContext"

type SeedMessage = [dayOffset: number, localTime: string, sender: "adult" | "teacher", text: string]
type SeedThread = { adultId: string; childId: string; isLastRead: boolean; messages: SeedMessage[] }

const { parent, teacher, layla, omar } = SEED_ACCOUNTS

const REPORTED_THREAD: SeedThread = {
	adultId: "parent3",
	childId: "parent3_child",
	isLastRead: true,
	messages: [
		[-5, "21:40", "adult", "My shop has 30% off abayas this week. Could you share it with the class?"],
		[-4, "07:20", "teacher", "Thank you, but this chat is only for school matters."],
		[-3, "22:15", "adult", "Last two days of the sale! Please forward it to the other parents."],
	],
}

const THREADS: SeedThread[] = [
	{
		adultId: parent.id,
		childId: layla.id,
		isLastRead: true,
		messages: [
			[-1, "13:12", "teacher", "Layla’s solar still won first place. The certificate is in the app."],
			[-1, "13:20", "adult", "She hasn’t stopped smiling. Thank you!"],
			[0, "08:02", "teacher", "لا تنسوا إذن الرحلة قبل يوم الخميس"],
		],
	},
	{
		adultId: parent.id,
		childId: omar.id,
		isLastRead: false,
		messages: [
			[-2, "19:05", "adult", "Omar came home without his blue jacket. Is it in the classroom?"],
			[-1, "07:45", "teacher", "Found it! It’s on his hook."],
		],
	},
	{
		adultId: "parent0",
		childId: "parent0_child",
		isLastRead: false,
		messages: [
			[0, "07:10", "adult", "Good morning. Adam has a dentist appointment on Monday."],
			[0, "07:11", "adult", "Can he take the maths quiz another day?"],
		],
	},
	{
		adultId: "parent6",
		childId: "parent6_child",
		isLastRead: false,
		messages: [
			[-2, "12:30", "teacher", "قراءة جود تحسّنت كثيرًا هذا الشهر."],
			[-1, "18:40", "adult", "الحمد لله، شكرًا لكِ! هل تقترحين كتبًا لمستواها؟"],
		],
	},
	REPORTED_THREAD,
]

function getSeedThreadId({ adultId, childId }: SeedThread): string {
	return getThreadId({ childId, adultId, teacherId: teacher.id })
}

async function seedThread(context: SeedContext, thread: SeedThread, threadIndex: number): Promise<void> {
	const threadId = getSeedThreadId(thread)
	const adult = { id: thread.adultId }

	for (const [index, [dayOffset, localTime, senderRole, text]] of thread.messages.entries()) {
		const [sender, recipient] = senderRole === "adult" ? [adult, teacher] : [teacher, adult]
		context.setTime(dayOffset, localTime)
		await context.callFunction(sender, "sendMessage", {
			requestId: `message-${threadIndex}-${index}`,
			threadId,
			text,
		})

		const [, , nextSenderRole] = thread.messages[index + 1] ?? []
		const isRead = nextSenderRole ? nextSenderRole !== senderRole : thread.isLastRead
		if (isRead) await context.callFunction(recipient, "markThreadRead", { threadId, sequence: index + 1 })
	}
}

export async function seedChat(context: SeedContext): Promise<void> {
	for (const [index, thread] of THREADS.entries()) await seedThread(context, thread, index)
	context.setTime(-2, "07:30")
	await context.callFunction(teacher, "reportThread", {
		requestId: "report",
		threadId: getSeedThreadId(REPORTED_THREAD),
		reason: "spam",
		note: "I asked once already, and the adverts keep coming.",
	})
	await context.callFunction(teacher, "setContactBlocked", {
		threadId: getSeedThreadId(REPORTED_THREAD),
		isBlocked: true,
	})
}
