import {
	type ChildScope,
	formatDate,
	formatTime,
	getChildScope,
	getSlotTimes,
	joinDetails,
	type NotificationKind,
	queryGradeStudents,
	type SchoolEvent,
	schoolsCollection,
	type VirtualClass,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { type NotificationContent, notifyUsers } from "../notifications/notifyUsers"
import { listFamilyRecipients } from "../school/recipients"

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
	for (const { adultIds, childIds } of await listFamilyRecipients(transaction, children)) {
		const otherAdultIds = adultIds.filter((userId) => userId !== actorId)
		notifyUsers(transaction, otherAdultIds, { ...content, childId: childIds[0] })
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
