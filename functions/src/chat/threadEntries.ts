import {
	AppError,
	buildInboxEntry,
	childrenCollection,
	getChatKey,
	getInboxEntryId,
	inboxEntriesCollection,
	type InboxEntry,
	isThreadOpen,
	parseThreadId,
	type User,
	usersCollection,
} from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"

type OpenThread = { adultEntry: InboxEntry; teacherEntry: InboxEntry }

/** Returns both entries, stored or not, with the members' current details; null when the thread is closed. */
export async function findOpenThread(reader: DocumentReader, threadId: string): Promise<OpenThread | null> {
	const { childId, adultId, teacherId } = parseThreadId(threadId)
	const [child, adult, teacher, storedAdultEntry, storedTeacherEntry] = await Promise.all([
		reader.find(childrenCollection, childId),
		reader.find(usersCollection, adultId),
		reader.find(usersCollection, teacherId),
		reader.find(inboxEntriesCollection, getInboxEntryId(threadId, adultId)),
		reader.find(inboxEntriesCollection, getInboxEntryId(threadId, teacherId)),
	])
	if (!child || !adult || !teacher || !isThreadOpen(child, adult, teacher)) return null
	return {
		adultEntry: buildInboxEntry(adult, teacher, child, storedAdultEntry),
		teacherEntry: buildInboxEntry(teacher, adult, child, storedTeacherEntry),
	}
}

export function requireThreadParticipant(caller: User, threadId: string): void {
	const { adultId, teacherId } = parseThreadId(threadId)
	if (caller.id !== (caller.role === "staff" ? teacherId : adultId)) {
		throw new AppError("not-found", `userId=${caller.id} is not a participant of threadId=${threadId}`)
	}
}

/** Returns the caller's stored entry of an open or closed thread, provided that rules let the caller read it. */
export async function getOwnInboxEntry(
	reader: DocumentReader,
	caller: User,
	threadId: string,
): Promise<InboxEntry> {
	const entry = await reader.find(inboxEntriesCollection, getInboxEntryId(threadId, caller.id))
	if (entry?.ownerKey !== getChatKey(caller)) {
		throw new AppError("not-found", `threadId=${threadId} is not visible to userId=${caller.id}`)
	}
	return entry
}
