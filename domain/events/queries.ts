import { type User, usersCollection } from "../auth/user"
import {
	type Collection,
	type Filter,
	LIST_PAGE_SIZE,
	type Query,
	WRITE_PAGE_SIZE,
} from "../common/collections"
import { MAX_CHILDREN_PER_FAMILY } from "../family/child"
import { type EventNotificationJob, eventNotificationJobsCollection } from "./notificationJob"
import {
	type EventRegistration,
	eventRegistrationsCollection,
	eventsCollection,
	MAX_EVENT_CAPACITY,
	type SchoolEvent,
} from "./schoolEvent"
import type { TimeSlot } from "./timeSlot"
import { type VirtualClass, virtualClassesCollection } from "./virtualClass"

function buildUpcomingQuery<T extends TimeSlot>(
	collection: Collection<T>,
	schoolId: string,
	...filters: Filter<T>[]
): Query<T> {
	return {
		collection,
		where: [["schoolId", "==", schoolId], ["isPast", "==", false], ...filters],
		orderBy: [["startsAt", "asc"]],
		limit: LIST_PAGE_SIZE,
	}
}

function buildEndedQuery<T extends TimeSlot>(collection: Collection<T>, now: string): Query<T> {
	return {
		collection,
		where: [
			["isPast", "==", false],
			["endsAt", "<=", now],
		],
		orderBy: [["endsAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

function buildReminderQuery<T extends TimeSlot>(collection: Collection<T>, now: string): Query<T> {
	return {
		collection,
		where: [["remindAt", "<=", now]],
		orderBy: [["remindAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}

/** Includes cancelled classes, so that families see the cancellation. */
export function queryUpcomingClasses(schoolId: string, grade: string): Query<VirtualClass> {
	return buildUpcomingQuery(virtualClassesCollection, schoolId, ["grade", "==", grade])
}

/** Excludes cancelled classes. */
export function queryScheduledTeacherClasses(schoolId: string, teacherId: string): Query<VirtualClass> {
	return buildUpcomingQuery(
		virtualClassesCollection,
		schoolId,
		["isCancelled", "==", false],
		["teacherId", "==", teacherId],
	)
}

/** Excludes cancelled classes. Null `grades` matches every grade. */
export function queryScheduledGradeClasses(schoolId: string, grades: string[] | null): Query<VirtualClass> {
	return {
		...buildUpcomingQuery(virtualClassesCollection, schoolId, ["isCancelled", "==", false]),
		optionalWhere: [["grade", "in", grades]],
	}
}

export function queryEndedClasses(now: string): Query<VirtualClass> {
	return buildEndedQuery(virtualClassesCollection, now)
}

export function queryClassesToRemind(now: string): Query<VirtualClass> {
	return buildReminderQuery(virtualClassesCollection, now)
}

/** Includes cancelled events, so that families see the cancellation. */
export function queryUpcomingEvents(schoolId: string): Query<SchoolEvent> {
	return buildUpcomingQuery(eventsCollection, schoolId)
}

export function queryScheduledEvents(schoolId: string): Query<SchoolEvent> {
	return buildUpcomingQuery(eventsCollection, schoolId, ["isCancelled", "==", false])
}

export function queryPastEvents(schoolId: string): Query<SchoolEvent> {
	return {
		collection: eventsCollection,
		where: [
			["schoolId", "==", schoolId],
			["isPast", "==", true],
		],
		orderBy: [["startsAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryEndedEvents(now: string): Query<SchoolEvent> {
	return buildEndedQuery(eventsCollection, now)
}

export function queryEventsToRemind(now: string): Query<SchoolEvent> {
	return buildReminderQuery(eventsCollection, now)
}

/** Rules require a child to pass their own `childId`. */
export function queryFamilyRegistrations(
	eventId: string,
	familyId: string,
	childId: string | null,
): Query<EventRegistration> {
	return {
		collection: eventRegistrationsCollection,
		where: [
			["eventId", "==", eventId],
			["familyId", "==", familyId],
		],
		optionalWhere: [["childId", "==", childId]],
		limit: MAX_CHILDREN_PER_FAMILY,
	}
}

export function queryEventRegistrations(schoolId: string, eventId: string): Query<EventRegistration> {
	return {
		collection: eventRegistrationsCollection,
		where: [
			["schoolId", "==", schoolId],
			["eventId", "==", eventId],
		],
		orderBy: [
			["grade", "asc"],
			["name", "asc"],
		],
		limit: MAX_EVENT_CAPACITY,
	}
}

/** Newest first, so that the limit can omit only registrations for events long past. */
export function queryChildRegistrations(childId: string): Query<EventRegistration> {
	return {
		collection: eventRegistrationsCollection,
		where: [["childId", "==", childId]],
		orderBy: [["createdAt", "desc"]],
		limit: 500,
	}
}

export function queryEnrolledAdults(schoolId: string): Query<User> {
	return {
		collection: usersCollection,
		where: [
			["enrolledSchoolIds", "array-contains", schoolId],
			["role", "in", ["parent", "guardian"]],
		],
		limit: WRITE_PAGE_SIZE,
	}
}

export function queryEventNotificationJobs(): Query<EventNotificationJob> {
	return {
		collection: eventNotificationJobsCollection,
		where: [],
		orderBy: [["createdAt", "asc"]],
		limit: WRITE_PAGE_SIZE,
	}
}
