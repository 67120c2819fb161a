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

export type NotificationContent = {
	kind: NotificationKind
	/** The child whom the notification is about. Opening it selects this child. */
	childId?: string
	/** Any other user or child whom the text names, so that deleting them deletes the notification. */
	namedIds?: string[]
	/** The values of the ":name" segments in the kind's path. */
	linkParams?: Record<string, string>
	renderText: (t: Translate, language: Language) => { title: string; body: string }
}

/** Writes one Notification per recipient, in both languages. A trigger sends the push after the commit. */
export function notifyUsers(transaction: Transaction, userIds: string[], content: NotificationContent): void {
	const { kind, childId, namedIds = [], linkParams = {}, renderText } = content
	const { illustration, path } = notificationKinds[kind]
	const en = renderText(getTranslate("en"), "en")
	const ar = renderText(getTranslate("ar"), "ar")

	for (const userId of new Set(userIds)) {
		transaction.set(notificationsCollection, {
			id: randomUUID(),
			userId,
			kind,
			title: { en: en.title, ar: ar.title },
			body: { en: en.body, ar: ar.body },
			illustration,
			deepLink: buildDeepLink(path, linkParams, childId),
			subjectIds: childId ? [childId, ...namedIds] : namedIds,
			createdAt: transaction.now.toISOString(),
			readAt: null,
		})
	}
}
