import {
	type ChildScope,
	familiesCollection,
	formatDate,
	formatTime,
	getAdultIds,
	getChildScope,
	getSlotTimes,
	joinDetails,
	type NotificationKind,
	queryEventRegistrations,
	queryGradeStudents,
	type SchoolEvent,
	schoolsCollection,
	type VirtualClass,
	WRITE_PAGE_SIZE,
} from "@najma/domain"
import type { Database } from "../core/database"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsers } from "../notifications/notifyUsers"

type ClassKind = Extract<NotificationKind, `virtualClass${string}`>
type EventKind = Extract<NotificationKind, `event${string}`>

/** Sent once per event, in several transactions, so a retry repeats them to reach the remaining recipients. */
const IDEMPOTENT_KINDS: NotificationKind[] = ["eventCreated", "eventCancelled"]

function getFamilyIds(children: ChildScope[]): string[] {
	return [...new Set(children.map(({ familyId }) => familyId))]
}

export function buildNotificationContent(
	kind: ClassKind | EventKind,
	slot: VirtualClass | SchoolEvent,
	timeZone: string,
): NotificationContent {
	const { date, startTime } = getSlotTimes(slot, timeZone)
	return {
		kind,
		linkParams: { eventId: slot.id },
		idempotencyKey: IDEMPOTENT_KINDS.includes(kind) ? slot.id : undefined,
		renderText(t, language) {
			const startText = t("common.dateAndTime", {
				date: formatDate(date, language, "weekdayDayMonth"),
				time: formatTime(startTime, language),
			})
			return {
				title: t(`events.notifications.${kind}`, { title: slot.title }),
				body: joinDetails(startText, "location" in slot && slot.location),
			}
		},
	}
}

/** Notifies each child, and each of their adults but `actorId` once. */
export async function notifyFamilies(
	transaction: Transaction,
	children: ChildScope[],
	content: NotificationContent,
	actorId?: string,
): Promise<void> {
	const familyIds = getFamilyIds(children)
	const families = await Promise.all(
		familyIds.map((familyId) => transaction.find(familiesCollection, familyId)),
	)
	for (const family of families.filter((candidate) => candidate !== null)) {
		const childIds = children.filter(({ familyId }) => familyId === family.id).map(({ childId }) => childId)
		const adultIds = getAdultIds(family).filter((userId) => userId !== actorId)
		notifyUsers(transaction, adultIds, { ...content, childId: childIds[0] })
		notifyUsers(transaction, childIds, content)
	}
}

export async function notifyGrade(
	transaction: Transaction,
	kind: ClassKind,
	virtualClass: VirtualClass,
): Promise<void> {
	const [students, { timeZone }] = await Promise.all([
		transaction.list(queryGradeStudents(virtualClass.schoolId, virtualClass.grade)),
		transaction.get(schoolsCollection, virtualClass.schoolId),
	])
	await notifyFamilies(
		transaction,
		students.map(getChildScope),
		buildNotificationContent(kind, virtualClass, timeZone),
	)
}

/** A full event has too many recipients for one transaction, so each batch of families commits on its own. */
export async function notifyRegistrants(
	database: Database,
	kind: EventKind,
	event: SchoolEvent,
): Promise<void> {
	const [registrations, { timeZone }] = await Promise.all([
		database.list(queryEventRegistrations(event.schoolId, event.id)),
		database.get(schoolsCollection, event.schoolId),
	])
	const content = buildNotificationContent(kind, event, timeZone)
	const familyIds = getFamilyIds(registrations)
	for (let startIndex = 0; startIndex < familyIds.length; startIndex += WRITE_PAGE_SIZE) {
		const batchIds = familyIds.slice(startIndex, startIndex + WRITE_PAGE_SIZE)
		const batch = registrations.filter(({ familyId }) => batchIds.includes(familyId))
		await database.runTransaction((transaction) => notifyFamilies(transaction, batch, content))
	}
}
