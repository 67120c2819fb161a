import type { NotificationKindDefinitions } from "../notifications/notification"

const recipients = ["parent", "guardian", "child"] as const

export const eventsNotificationKinds = {
	virtualClassScheduled: { illustration: "laptop", path: "classes", recipients },
	virtualClassRescheduled: { illustration: "spiralCalendar", path: "classes", recipients },
	virtualClassCancelled: { illustration: "warning", path: "classes", recipients },
	virtualClassReminder: { illustration: "alarmClock", path: "classes", recipients },
	eventCreated: { illustration: "partyPopper", path: "events/:eventId", recipients: ["parent", "guardian"] },
	eventRegistered: { illustration: "ticket", path: "events/:eventId", recipients },
	eventChanged: { illustration: "spiralCalendar", path: "events/:eventId", recipients },
	eventCancelled: { illustration: "warning", path: "events/:eventId", recipients },
	eventReminder: { illustration: "alarmClock", path: "events/:eventId", recipients },
} satisfies NotificationKindDefinitions
