import { randomUUID } from "node:crypto"
import {
	getChatKey,
	getInboxEntryId,
	getThreadId,
	inboxEntriesCollection,
	messagesCollection,
	type User,
} from "@najma/domain"
import { updateTeacherDirectory } from "../../functions/src/chat/teacherDirectory"
import { createTestFamily, createTestStaff } from "./builders"
import type { TestServer } from "./server"

const WRITE_BATCH_SIZE = 500

/** Creates a family and their child's teacher, Huda. `threadId` is the parent's thread, which has no messages. */
export async function createChatFixture(server: TestServer) {
	const members = await createTestFamily(server)
	const { school, parent, child } = members
	const teacher = await createTestStaff(server, school, ["teacher"])
	await updateTeacherDirectory(server.database, teacher)
	const threadId = getThreadId({ childId: child.id, adultId: parent.id, teacherId: teacher.id })

	function sendMessage(sender: { id: string }, text: string, requestId: string = randomUUID()) {
		return server.callFunction(sender, "sendMessage", { requestId, threadId, text })
	}

	/** Fills the thread with "Message 1" to "Message <messageCount>" from the teacher, all read. */
	async function seedHistory(messageCount: number) {
		await sendMessage(teacher, "Message 1")
		const sentAt = server.clock.getNow().toISOString()
		const messages = Array.from({ length: messageCount - 1 }, (_, index) => ({
			id: randomUUID(),
			threadId,
			childId: child.id,
			senderId: teacher.id,
			recipientId: parent.id,
			readerKeys: [getChatKey(teacher), getChatKey(parent)],
			sequence: index + 2,
			text: `Message ${index + 2}`,
			sentAt,
		}))
		for (let offset = 0; offset < messages.length; offset += WRITE_BATCH_SIZE) {
			await server.setDocuments(messagesCollection, messages.slice(offset, offset + WRITE_BATCH_SIZE))
		}
		await server.database.updateWhere(inboxEntriesCollection, "threadId", threadId, {
			messageCount,
			unreadCount: 0,
		})
	}

	return {
		...members,
		teacher,
		threadId,
		sendMessage,
		seedHistory,
		setBlocked: (blocker: User, isBlocked: boolean) =>
			server.callFunction(blocker, "setContactBlocked", { threadId, isBlocked }),
		findEntry: (owner: User) =>
			server.database.find(inboxEntriesCollection, getInboxEntryId(threadId, owner.id)),
		/** Returns the stored texts, oldest first. */
		async listTexts() {
			const messages = await server.listWhere(messagesCollection, "threadId", threadId)
			return messages.sort((first, second) => first.sequence - second.sequence).map(({ text }) => text)
		},
	}
}

export type ChatFixture = Awaited<ReturnType<typeof createChatFixture>>
