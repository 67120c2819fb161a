import {
	AppError,
	chatBlocksCollection,
	getChatBlockId,
	getFirstName,
	getMessagePreview,
	getRequestDocumentId,
	type HandlerInput,
	inboxEntriesCollection,
	messagesCollection,
	type User,
} from "@najma/domain"
import type { Identity } from "../core/context"
import type { DocumentReader } from "../core/documentReader"
import type { Transaction } from "../core/transaction"
import { notifyUsers } from "../notifications/notifyUsers"
import { findOpenThread, requireThreadParticipant } from "./threadEntries"

type Input = HandlerInput<"sendMessage">

export function prefetchMessageDocuments(
	reader: DocumentReader,
	{ requestId, threadId }: Input,
	{ uid }: Identity,
): Promise<unknown>[] {
	return [
		reader.find(messagesCollection, getRequestDocumentId(uid, requestId)),
		findOpenThread(reader, threadId),
		reader.find(chatBlocksCollection, getChatBlockId(threadId)),
	]
}

/** Appends a message. The first one also creates the thread's inbox entries. */
export async function sendMessage(
	transaction: Transaction,
	{ requestId, threadId, text }: Input,
	caller: User,
): Promise<void> {
	requireThreadParticipant(caller, threadId)
	const messageId = getRequestDocumentId(caller.id, requestId)
	if (await transaction.find(messagesCollection, messageId)) return

	const thread = await findOpenThread(transaction, threadId)
	if (!thread)
		throw new AppError("chat-closed", `threadId=${threadId}: a member is not in the family, grade or school`)
	const block = await transaction.find(chatBlocksCollection, getChatBlockId(threadId))
	if (block)
		throw new AppError("chat-blocked", `threadId=${threadId} is blocked by [${block.blockerIds.join(", ")}]`)

	const { adultEntry, teacherEntry } = thread
	const [senderEntry, recipientEntry] =
		caller.role === "staff" ? [teacherEntry, adultEntry] : [adultEntry, teacherEntry]
	const { childId, childName } = senderEntry
	const sequence = senderEntry.messageCount + 1
	const sentAt = transaction.now.toISOString()
	const preview = getMessagePreview(text)
	const summary = {
		messageCount: sequence,
		lastMessage: { senderId: caller.id, preview },
		lastMessageAt: sentAt,
	}

	transaction.set(messagesCollection, {
		id: messageId,
		threadId,
		childId,
		senderId: caller.id,
		recipientId: recipientEntry.ownerId,
		readerKeys: [senderEntry.ownerKey, recipientEntry.ownerKey],
		sequence,
		text,
		sentAt,
	})
	transaction.set(inboxEntriesCollection, { ...senderEntry, ...summary })
	transaction.set(inboxEntriesCollection, {
		...recipientEntry,
		...summary,
		unreadCount: recipientEntry.unreadCount + 1,
	})
	notifyUsers(transaction, [recipientEntry.ownerId], {
		kind: "messageReceived",
		childId,
		namedIds: [caller.id],
		linkParams: { threadId },
		renderText: (t) => ({
			title: t("chat.notifications.message", { sender: caller.name, child: getFirstName(childName) }),
			body: preview,
		}),
	})
}
