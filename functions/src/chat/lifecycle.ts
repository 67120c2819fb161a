import {
	chatBlocksCollection,
	chatReportsCollection,
	inboxEntriesCollection,
	messagesCollection,
	queryOpenChildInboxEntries,
} from "@najma/domain"
import type { Database } from "../core/database"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { updateTeacherDirectory } from "./teacherDirectory"
import { findOpenThread } from "./threadEntries"

/** Rewrites the members' details in each matching entry, and closes or reopens it as their memberships require. */
async function refreshInboxEntries(
	database: Database,
	field: "childId" | "ownerId" | "contactId",
	memberId: string,
): Promise<void> {
	for await (const entries of database.listPagesWhere(inboxEntriesCollection, field, memberId)) {
		await database.runTransaction((transaction) =>
			Promise.all(
				entries.map(async ({ id, threadId }) => {
					const thread = await findOpenThread(transaction, threadId)
					if (thread)
						transaction.set(
							inboxEntriesCollection,
							thread.adultEntry.id === id ? thread.adultEntry : thread.teacherEntry,
						)
					else transaction.update(inboxEntriesCollection, id, { isClosed: true })
				}),
			),
		)
	}
}

export const chatLifecycle: LifecycleHooks = {
	async onChildLeaveSchool(transaction, child) {
		const entries = await transaction.list(queryOpenChildInboxEntries(child.id))
		for (const { id } of entries) transaction.update(inboxEntriesCollection, id, { isClosed: true })
	},

	onChildUpdate: ({ database }, child) => refreshInboxEntries(database, "childId", child.id),

	async onUserUpdate({ database }, user) {
		await updateTeacherDirectory(database, user)
		await refreshInboxEntries(database, "ownerId", user.id)
		await refreshInboxEntries(database, "contactId", user.id)
	},

	async onMemberRemove({ database }, { member }) {
		await updateTeacherDirectory(database, member)
		await refreshInboxEntries(database, "contactId", member.id)
	},

	async onChildDelete({ database }, child) {
		await Promise.all([
			database.deleteWhere(inboxEntriesCollection, "childId", child.id),
			database.deleteWhere(messagesCollection, "childId", child.id),
			database.deleteWhere(chatReportsCollection, "childId", child.id),
		])
	},

	async onUserDelete({ database }, user) {
		await Promise.all([
			database.deleteWhere(inboxEntriesCollection, "ownerId", user.id),
			database.deleteWhere(inboxEntriesCollection, "contactId", user.id),
			database.deleteWhere(messagesCollection, "senderId", user.id),
			database.deleteWhere(messagesCollection, "recipientId", user.id),
			database.deleteWhere(chatReportsCollection, "reporterId", user.id),
			database.deleteWhere(chatReportsCollection, "reportedId", user.id),
			database.deleteWhere(chatBlocksCollection, user.role === "staff" ? "teacherId" : "adultId", user.id),
		])
	},
}
