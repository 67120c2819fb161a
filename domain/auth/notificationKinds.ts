import type { NotificationKindDefinitions } from "../notifications/notification"

export const authNotificationKinds = {
	childSignedIn: { illustration: "mobilePhone", path: "children/:childId", recipients: ["parent"] },
	childLoginRequested: { illustration: "shield", path: "children/:childId", recipients: ["parent"] },
} satisfies NotificationKindDefinitions
