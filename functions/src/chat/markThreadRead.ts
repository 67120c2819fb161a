import {
	buildDeepLink,
	getInboxEntryId,
	type HandlerInput,
	inboxEntriesCollection,
	notificationKinds,
	parseThreadId,
	queryUnreadThreadNotifications,
} from "@najma/domain"
import type { UserContext } from "../core/context"
import { getOwnInboxEntry } from "./threadEntries"

async function markThreadNotificationsRead(
	{ database, caller, clock }: UserContext,
	threadId: string,
): Promise<void> {
	const threadLink = buildDeepLink(
		notificationKinds.messageReceived.path,
		{ threadId },
		parseThreadId(threadId).childId,
	)
	const readAt = clock.getNow().toISOString()
	await database.updateMatches(queryUnreadThreadNotifications(caller.id, threadLink), () => ({ readAt }))
}

/** Marks the messages up to `sequence` as read. A message that arrived after it stays unread. */
export async function markThreadRead(
	{ threadId, sequence }: HandlerInput<"markThreadRead">,
	context: UserContext,
): Promise<void> {
	await context.database.runTransaction(async (transaction) => {
		const entry = await getOwnInboxEntry(transaction, context.caller, threadId)
		if (entry.unreadCount === 0) return

		const contactEntry = await transaction.get(
			inboxEntriesCollection,
			getInboxEntryId(threadId, entry.contactId),
		)
		const readSequence = Math.min(Math.max(sequence, contactEntry.contactReadSequence), entry.messageCount)
		transaction.update(inboxEntriesCollection, entry.id, {
			unreadCount: Math.min(entry.unreadCount, entry.messageCount - readSequence),
		})
		transaction.update(inboxEntriesCollection, contactEntry.id, { contactReadSequence: readSequence })
	})
	await markThreadNotificationsRead(context, threadId)
}
