import { addDays, getLocalDate, getLocalTime, MINUTE_MS, type SlotTimes } from "@najma/domain"
import { archiveEndedSlots } from "../../functions/src/events/archiveEndedSlots"
import { SEED_ACCOUNTS } from "./accounts"
import { SEED_TIME_ZONE, type SeedContext } from "./seedContext"

const { admin, teacher, parent, layla, omar, noor } = SEED_ACCOUNTS

const MEETING_URL = "https://example.com/najma-class"

const LATER_CLASSES = [
	{
		requestId: "reading",
		host: teacher,
		grade: "4B",
		dayOffset: 2,
		title: "Reading circle",
		illustration: "openBook",
	},
	{
		requestId: "planets",
		host: teacher,
		grade: "4B",
		dayOffset: 5,
		title: "A tour of the planets",
		illustration: "telescope",
	},
	{
		requestId: "letters",
		host: teacher,
		grade: "2A",
		dayOffset: 1,
		title: "قصة المساء",
		illustration: "openBook",
	},
	{
		requestId: "study",
		host: admin,
		grade: "6A",
		dayOffset: 3,
		title: "Study skills workshop",
		illustration: "pencil",
	},
] as const

/** `classmateCount` is the number of the other seeded families that register. */
const EVENTS = [
	{
		dayOffset: -12,
		children: [layla, noor],
		classmateCount: 3,
		input: {
			requestId: "book-fair",
			title: "Book fair",
			illustration: "books",
			location: "School library",
			startTime: "09:00",
			endTime: "12:00",
			capacity: 80,
			description: "",
		},
	},
	{
		dayOffset: 4,
		children: [layla, omar],
		classmateCount: 6,
		input: {
			requestId: "museum",
			title: "Trip to the National Museum",
			illustration: "bus",
			location: "Buses leave from Gate 2",
			startTime: "08:00",
			endTime: "12:30",
			capacity: 12,
			description:
				"A guided tour of the galleries, then a picnic in the gardens. Bring a hat, water and a packed lunch.",
		},
	},
	{
		dayOffset: 9,
		children: [],
		classmateCount: 6,
		input: {
			requestId: "robotics",
			title: "Robotics workshop",
			illustration: "rocket",
			location: "Science lab",
			startTime: "14:00",
			endTime: "15:30",
			capacity: 6,
			description: "Build and program a line-following robot in pairs. All the parts are provided.",
		},
	},
	{
		dayOffset: 17,
		children: [],
		classmateCount: 2,
		input: {
			requestId: "sports-day",
			title: "اليوم الرياضي",
			illustration: "soccerBall",
			location: "الملعب الرئيسي",
			startTime: "08:30",
			endTime: "13:00",
			capacity: 120,
			description: "سباقات وألعاب جماعية لكل الصفوف، والأسر مدعوة للتشجيع.",
		},
	},
] as const

/** Returns a slot that starts within 10 minutes, so that Join works straight after seeding. */
function getImminentSlotTimes(): SlotTimes {
	const intervalMs = 5 * MINUTE_MS
	const start = new Date((Math.floor(Date.now() / intervalMs) + 2) * intervalMs)
	const startTime = getLocalTime(start, SEED_TIME_ZONE)
	const endTime = getLocalTime(new Date(start.getTime() + 45 * MINUTE_MS), SEED_TIME_ZONE)
	return {
		date: getLocalDate(start, SEED_TIME_ZONE),
		startTime,
		endTime: endTime > startTime ? endTime : "23:59",
	}
}

async function seedVirtualClasses(context: SeedContext): Promise<void> {
	context.setTime(-3, "11:20")
	await context.callFunction(teacher, "scheduleVirtualClass", {
		...getImminentSlotTimes(),
		requestId: "fractions-class",
		title: "Fractions revision",
		illustration: "abacus",
		grade: "4B",
		roomName: "Room 4B",
		meetingUrl: MEETING_URL,
	})
	for (const { host, dayOffset, ...details } of LATER_CLASSES) {
		await context.callFunction(host, "scheduleVirtualClass", {
			...details,
			date: addDays(context.today, dayOffset),
			startTime: "17:00",
			endTime: "17:45",
			roomName: `Room ${details.grade}`,
			meetingUrl: MEETING_URL,
		})
	}
}

async function seedSchoolEvents(context: SeedContext): Promise<void> {
	for (const { dayOffset, children, classmateCount, input } of EVENTS) {
		context.setTime(dayOffset - 20, "10:00")
		const { eventId } = await context.callFunction(admin, "createEvent", {
			...input,
			date: addDays(context.today, dayOffset),
		})
		if (children.length > 0) {
			await context.callFunction(parent, "registerForEvent", {
				eventId,
				childIds: children.map(({ id }) => id),
			})
		}
		for (let index = 0; index < classmateCount; index += 1) {
			await context.callFunction({ id: `parent${index}` }, "registerForEvent", {
				eventId,
				childIds: [`parent${index}_child`],
			})
		}
	}
}

export async function seedEvents(context: SeedContext): Promise<void> {
	await seedSchoolEvents(context)
	await seedVirtualClasses(context)
	await archiveEndedSlots(context)
}
