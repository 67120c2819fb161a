import { LIST_PAGE_SIZE, MAX_QUERY_LIMIT, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { MAX_CHILDREN_PER_FAMILY } from "../family/child"
import { type Notification, notificationsCollection } from "../notifications/notification"
import { inboxEntriesCollection, type InboxEntry } from "./inboxEntry"
import { type Message, messagesCollection } from "./message"
import { type ChatReport, chatReportsCollection } from "./moderation"
import { teacherDirectoriesCollection, type TeacherDirectory } from "./teacherDirectory"

export const MESSAGE_PAGE_SIZE = 30

/** Unread threads are counted up to this number, which a badge shows as "9+". */
const MAX_COUNTED_THREADS = 10

/** Selects the entries that have a message, latest first. */
export function queryInbox(ownerKey: string, searchPrefix: string | null): Query<InboxEntry> {
	return {
		collection: inboxEntriesCollection,
		where: [
			["ownerKey", "==", ownerKey],
			["lastMessageAt", ">", ""],
		],
		optionalWhere: [["searchPrefixes", "array-contains", searchPrefix]],
		orderBy: [["lastMessageAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

/** A query rather than a document read, because rules deny reading an entry that does not exist yet. */
export function queryInboxEntry(ownerKey: string, threadId: string): Query<InboxEntry> {
	return {
		collection: inboxEntriesCollection,
		where: [
			["ownerKey", "==", ownerKey],
			["threadId", "==", threadId],
		],
		limit: 1,
	}
}

export function queryUnreadInboxEntries(ownerKey: string): Query<InboxEntry> {
	return {
		collection: inboxEntriesCollection,
		where: [
			["ownerKey", "==", ownerKey],
			["unreadCount", ">", 0],
		],
		limit: MAX_COUNTED_THREADS,
	}
}

export function queryOpenChildInboxEntries(childId: string): Query<InboxEntry> {
	return {
		collection: inboxEntriesCollection,
		where: [
			["childId", "==", childId],
			["isClosed", "==", false],
		],
		limit: MAX_QUERY_LIMIT,
	}
}

export function queryThreadMessages(readerKey: string, threadId: string): Query<Message> {
	return {
		collection: messagesCollection,
		where: [
			["readerKeys", "array-contains", readerKey],
			["threadId", "==", threadId],
		],
		orderBy: [["sequence", "desc"]],
		limit: MESSAGE_PAGE_SIZE,
	}
}

export function queryTeacherDirectories(schoolIds: string[]): Query<TeacherDirectory> {
	return {
		collection: teacherDirectoriesCollection,
		where: [["id", "in", schoolIds]],
		limit: MAX_CHILDREN_PER_FAMILY,
	}
}

export function queryChatReports(schoolId: string, status: ChatReport["status"]): Query<ChatReport> {
	return {
		collection: chatReportsCollection,
		where: [
			["schoolId", "==", schoolId],
			["status", "==", status],
		],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryUnreadThreadNotifications(userId: string, threadLink: string): Query<Notification> {
	return {
		collection: notificationsCollection,
		where: [
			["userId", "==", userId],
			["deepLink", "==", threadLink],
			["readAt", "==", null],
		],
		limit: WRITE_PAGE_SIZE,
	}
}
