import * as z from "zod"
import { roleSchema, type User } from "../auth/user"
import { defineCollection } from "../common/collections"
import { getSearchPrefixes } from "../common/search"
import { getFirstName } from "../common/text"
import type { Translate } from "../locales/translator"
import type { Student } from "../school/student"
import { getChatKey, getThreadId, joinChatIds } from "./thread"

/** One participant's view of a thread. A thread has two, which every change writes together. */
const inboxEntrySchema = z.object({
	id: z.string(),
	threadId: z.string(),
	ownerId: z.string(),
	ownerKey: z.string(),
	/** The contact is the other participant. */
	contactId: z.string(),
	contactName: z.string(),
	contactPhotoUrl: z.string().nullable(),
	contactRole: roleSchema,
	childId: z.string(),
	childName: z.string(),
	schoolId: z.string(),
	searchPrefixes: z.array(z.string()),
	/** True once a member has left the family, grade or school. The history stays readable. */
	isClosed: z.boolean(),
	messageCount: z.int(),
	unreadCount: z.int(),
	/** The sequence of the last message that the contact has read. */
	contactReadSequence: z.int(),
	lastMessage: z.object({ senderId: z.string(), preview: z.string() }).nullable(),
	lastMessageAt: z.string().nullable(),
})
export type InboxEntry = z.infer<typeof inboxEntrySchema>
export const inboxEntriesCollection = defineCollection("inboxEntries", inboxEntrySchema)

export function getInboxEntryId(threadId: string, ownerId: string): string {
	return joinChatIds(threadId, ownerId)
}

/** Returns the owner's open entry, with the members' current details and the history of `storedEntry`. */
export function buildInboxEntry(
	owner: User,
	contact: Pick<User, "id" | "name" | "photoUrl" | "role">,
	child: Pick<Student, "id" | "name" | "schoolId">,
	storedEntry: InboxEntry | null,
): InboxEntry {
	const [adult, teacher] = owner.role === "staff" ? [contact, owner] : [owner, contact]
	const threadId = getThreadId({ childId: child.id, adultId: adult.id, teacherId: teacher.id })
	return {
		messageCount: 0,
		unreadCount: 0,
		contactReadSequence: 0,
		lastMessage: null,
		lastMessageAt: null,
		...storedEntry,
		id: getInboxEntryId(threadId, owner.id),
		threadId,
		ownerId: owner.id,
		ownerKey: getChatKey(owner),
		contactId: contact.id,
		contactName: contact.name,
		contactPhotoUrl: contact.photoUrl,
		contactRole: contact.role,
		childId: child.id,
		childName: child.name,
		schoolId: child.schoolId,
		searchPrefixes: getSearchPrefixes(`${contact.name} ${child.name}`),
		isClosed: false,
	}
}

/** Returns the state of the owner's stored message at `sequence`. */
export function getDeliveryState(entry: InboxEntry, sequence: number): "sent" | "read" {
	return sequence <= entry.contactReadSequence ? "read" : "sent"
}

/** Says who the contact is to the child. A teacher reads the full name, because classmates share first names. */
export function formatContactRelation({ contactRole, childName }: InboxEntry, t: Translate): string {
	if (contactRole === "staff") return t("chat.relations.teacher", { child: getFirstName(childName) })
	return t(contactRole === "parent" ? "chat.relations.parent" : "chat.relations.guardian", {
		child: childName,
	})
}
