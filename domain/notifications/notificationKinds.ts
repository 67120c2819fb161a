import type { NotificationKindDefinitions } from "./notification"

export const notificationsNotificationKinds = {
	announcementPosted: {
		illustration: "megaphone",
		path: "announcements/:announcementId",
		recipients: ["parent", "guardian"],
	},
} satisfies NotificationKindDefinitions
