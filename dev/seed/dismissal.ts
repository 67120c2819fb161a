import {
	addDays,
	countDaysBetween,
	getLocalDate,
	getLocalTime,
	handoverCodesCollection,
	isSchoolDay,
	MINUTE_MS,
	schoolsCollection,
} from "@najma/domain"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import { SEED_TIME_ZONE, type SeedContext } from "./seedContext"

const { parent, guardian, layla, omar, noor, officer } = SEED_ACCOUNTS

/** One for each of the last school days, latest first. */
const PAST_PICKUPS = [
	{ picker: parent, children: [layla, omar, noor], handoverTime: "13:38" },
	{ picker: guardian, children: [layla, omar], handoverTime: "13:44" },
	{ picker: parent, children: [layla, omar, noor], handoverTime: "13:35" },
	{ picker: parent, children: [omar], handoverTime: null },
	{ picker: guardian, children: [layla, omar, noor], handoverTime: "13:41" },
]

const QUEUED_PICKUPS = [
	{ pickerId: "parent0", status: "arrived", ageMinutes: 6 },
	{ pickerId: "parent1", status: "arrived", ageMinutes: 4 },
	{ pickerId: "parent6", status: "nearby", ageMinutes: 3 },
	{ pickerId: "parent3", status: "started", ageMinutes: 1 },
] as const

async function seedPastPickups(context: SeedContext): Promise<void> {
	const school = await context.database.get(schoolsCollection, SEED_SCHOOL_ID)
	let dayOffset = 0
	for (const [index, { picker, children, handoverTime }] of PAST_PICKUPS.entries()) {
		do dayOffset -= 1
		while (!isSchoolDay(school, addDays(context.today, dayOffset)))

		context.setTime(dayOffset, "13:12")
		const childIds = children.map(({ id }) => id)
		const { groupId } = await context.callFunction(picker, "startPickup", {
			requestId: `pickup${index}`,
			schoolId: school.id,
			childIds,
		})
		if (handoverTime === null) {
			await context.callFunction(picker, "cancelPickup", { groupId })
		} else {
			context.setTime(dayOffset, handoverTime)
			const { familyId, handoverCode } = await context.database.get(handoverCodesCollection, groupId)
			await context.callFunction(officer, "confirmHandover", { groupId, familyId, childIds, handoverCode })
		}
	}
}

async function seedQueue(context: SeedContext): Promise<void> {
	for (const { pickerId, status, ageMinutes } of QUEUED_PICKUPS) {
		const instant = new Date(Date.now() - ageMinutes * MINUTE_MS)
		context.setTime(
			countDaysBetween(context.today, getLocalDate(instant, SEED_TIME_ZONE)),
			getLocalTime(instant, SEED_TIME_ZONE),
		)
		const picker = { id: pickerId }
		const { groupId } = await context.callFunction(picker, "startPickup", {
			requestId: "pickup",
			schoolId: SEED_SCHOOL_ID,
			childIds: [`${pickerId}_child`],
		})
		if (status !== "started") await context.callFunction(picker, "advancePickup", { groupId, status })
	}
}

export async function seedDismissal(context: SeedContext): Promise<void> {
	await seedPastPickups(context)
	await seedQueue(context)
}
