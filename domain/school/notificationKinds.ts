import type { NotificationKindDefinitions } from "../notifications/notification"

export const schoolNotificationKinds = {
	staffRequested: { illustration: "identificationCard", path: "staff/:userId", recipients: ["admin"] },
	staffAccessChanged: { illustration: "school", path: "home", recipients: ["staff"] },
	enrollmentRequested: { illustration: "backpack", path: "enrollments", recipients: ["admin", "teacher"] },
	enrollmentChanged: { illustration: "school", path: "home", recipients: ["parent", "guardian"] },
} satisfies NotificationKindDefinitions
