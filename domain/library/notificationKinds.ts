import type { NotificationKindDefinitions } from "../notifications/notification"

export const libraryNotificationKinds = {
	bookBorrowed: { illustration: "openBook", path: "library", recipients: ["parent", "guardian"] },
	bookReturned: { illustration: "books", path: "library/history", recipients: ["parent", "guardian"] },
	bookDueSoon: { illustration: "alarmClock", path: "library", recipients: ["parent", "guardian", "child"] },
	bookOverdue: { illustration: "warning", path: "library", recipients: ["parent", "guardian", "child"] },
} satisfies NotificationKindDefinitions

export type LoanNotificationKind = keyof typeof libraryNotificationKinds
