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
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsers } from "../notifications/notifyUsers"

type ClassKind = Extract<NotificationKind, `virtualClass${string}`>
type EventKind = Extract<NotificationKind, `event${string}`>

export function buildNotificationContent(
	kind: ClassKind | EventKind,
	slot: VirtualClass | SchoolEvent,
	timeZone: string,
): NotificationContent {
	const { date, startTime } = getSlotTimes(slot, timeZone)
	return {
		kind,
		linkParams: { eventId: slot.id },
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
	const familyIds = [...new Set(children.map(({ familyId }) => familyId))]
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

export async function notifyRegistrants(
	transaction: Transaction,
	kind: EventKind,
	event: SchoolEvent,
): Promise<void> {
	const [registrations, { timeZone }] = await Promise.all([
		transaction.list(queryEventRegistrations(event.schoolId, event.id)),
		transaction.get(schoolsCollection, event.schoolId),
	])
	await notifyFamilies(transaction, registrations, buildNotificationContent(kind, event, timeZone))
}
