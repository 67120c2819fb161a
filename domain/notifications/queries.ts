import { LIST_PAGE_SIZE, type Query, WRITE_PAGE_SIZE } from "../common/collections"
import { type Student, studentsCollection } from "../school/student"
import { type Announcement, announcementsCollection, WHOLE_SCHOOL } from "./announcement"
import { type Notification, notificationsCollection } from "./notification"

export function queryNotifications(userId: string): Query<Notification> {
	return {
		collection: notificationsCollection,
		where: [["userId", "==", userId]],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

/** Ten rows are enough for a badge that reads "9+". */
export function queryUnreadNotifications(userId: string): Query<Notification> {
	return {
		...queryNotifications(userId),
		where: [
			["userId", "==", userId],
			["readAt", "==", null],
		],
		limit: 10,
	}
}

export function queryNotificationsBefore(userId: string, instant: string): Query<Notification> {
	const query = queryNotifications(userId)
	return { ...query, where: [...query.where, ["createdAt", "<", instant]], limit: WRITE_PAGE_SIZE }
}

export function querySubjectNotifications(subjectId: string): Query<Notification> {
	return {
		collection: notificationsCollection,
		where: [["subjectIds", "array-contains", subjectId]],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryUnreadSubjectNotifications(subjectId: string, createdAt: string): Query<Notification> {
	const query = querySubjectNotifications(subjectId)
	return { ...query, where: [...query.where, ["createdAt", "==", createdAt], ["readAt", "==", null]] }
}

/** Returns what one grade sees, or every announcement of the school when `grade` is null. */
export function queryAnnouncements(schoolId: string, grade: string | null): Query<Announcement> {
	return {
		collection: announcementsCollection,
		where: [["schoolId", "==", schoolId]],
		optionalWhere: [["audience", "in", grade === null ? null : [WHOLE_SCHOOL, grade]]],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryAudienceStudents(schoolId: string, audience: string): Query<Student> {
	return {
		collection: studentsCollection,
		where: [["schoolId", "==", schoolId]],
		optionalWhere: [["grade", "==", audience === WHOLE_SCHOOL ? null : audience]],
		limit: WRITE_PAGE_SIZE,
	}
}
