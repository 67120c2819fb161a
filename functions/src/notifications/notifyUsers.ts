import { randomUUID } from "node:crypto"
import {
	buildDeepLink,
	getTranslate,
	type Language,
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
	/** Set it so that `deleteRecordNotifications` finds the notification. */
	quotedRecord?: QuotedRecord
	/** The values of the ":name" segments in the kind's path. */
	linkParams?: Record<string, string>
	/** Derives the ids, so that a repeated call adds no notification and no push. */
	idempotencyKey?: string
	renderText: (t: Translate, language: Language) => { title: string; body: string }
}

/** Writes one Notification per recipient, in both languages. A trigger sends the push after the commit. */
export function notifyUsers(transaction: Transaction, userIds: string[], content: NotificationContent): void {
	const { kind, childId, namedIds = [], quotedRecord, linkParams = {}, idempotencyKey, renderText } = content
	const { illustration, path } = notificationKinds[kind]
	const en = renderText(getTranslate("en"), "en")
	const ar = renderText(getTranslate("ar"), "ar")
	const subjectIds = [childId, ...namedIds, quotedRecord && getRecordSubjectId(quotedRecord)].filter(
		(id) => id !== undefined,
	)

	for (const userId of new Set(userIds)) {
		transaction.set(notificationsCollection, {
			id: idempotencyKey ? `${kind}_${idempotencyKey}_${userId}` : randomUUID(),
			userId,
			kind,
			title: { en: en.title, ar: ar.title },
			body: { en: en.body, ar: ar.body },
			illustration,
			deepLink: buildDeepLink(path, linkParams, childId),
			subjectIds,
			createdAt: transaction.now.toISOString(),
			readAt: null,
		})
	}
}
