import { randomUUID } from "node:crypto"
import {
	buildDeepLink,
	getTranslate,
	type Language,
	type Notification,
	type NotificationKind,
	notificationKinds,
	notificationsCollection,
	type Translate,
} from "@najma/domain"
import type { Transaction } from "../core/transaction"
import { getRecordSubjectId, type QuotedRecord } from "./quotedRecords"

export type NotificationContent = {
	kind: NotificationKind
	/** The child whom the notification is about. Opening it selects this child. */
	childId?: string
	/** Any other user or child whom the text names, so that deleting them deletes the notification. */
	namedIds?: string[]
	/** Set it so that the notification can be found when that record is deleted. */
	quotedRecord?: QuotedRecord
	/** The values of the ":name" segments in the kind's path. */
	linkParams?: Record<string, string>
	renderText: (t: Translate, language: Language) => { title: string; body: string }
}

function buildNotificationFields(
	content: NotificationContent,
	now: Date,
): Omit<Notification, "id" | "userId"> {
	const { kind, childId, namedIds = [], quotedRecord, linkParams = {}, renderText } = content
	const { illustration, path } = notificationKinds[kind]
	const en = renderText(getTranslate("en"), "en")
	const ar = renderText(getTranslate("ar"), "ar")
	const subjectIds = [childId, ...namedIds, quotedRecord && getRecordSubjectId(quotedRecord)]
	return {
		kind,
		title: { en: en.title, ar: ar.title },
		body: { en: en.body, ar: ar.body },
		illustration,
		deepLink: buildDeepLink(path, linkParams, childId),
		subjectIds: subjectIds.filter((id) => id !== undefined),
		createdAt: now.toISOString(),
		readAt: null,
	}
}

/** Writes one Notification per recipient, in both languages. A trigger sends the push after the commit. */
export function notifyUsers(transaction: Transaction, userIds: string[], content: NotificationContent): void {
	const fields = buildNotificationFields(content, transaction.now)
	for (const userId of new Set(userIds)) {
		transaction.set(notificationsCollection, { ...fields, id: randomUUID(), userId })
	}
}

/** Like `notifyUsers`, for work that can run again: it skips each user already notified under `idempotencyKey`. */
export async function notifyUsersOnce(
	transaction: Transaction,
	userIds: string[],
	content: NotificationContent,
	idempotencyKey: string,
): Promise<void> {
	const fields = buildNotificationFields(content, transaction.now)
	await Promise.all(
		userIds.map(async (userId) => {
			const id = `${content.kind}_${idempotencyKey}_${userId}`
			if (await transaction.find(notificationsCollection, id)) return
			transaction.set(notificationsCollection, { ...fields, id, userId })
		}),
	)
}
