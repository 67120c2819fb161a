import { AnnouncementScreen } from "../../screens/notifications/AnnouncementScreen"
import { AnnouncementsScreen } from "../../screens/notifications/AnnouncementsScreen"
import { NewAnnouncementScreen } from "../../screens/notifications/NewAnnouncementScreen"
import { NotificationsScreen } from "../../screens/notifications/NotificationsScreen"
import type { ScreenDefinitions } from "../screenDefinition"

const EVERY_ROLE = ["parent", "guardian", "child", "staff"] as const

export const notificationsScreens = {
	Notifications: { component: NotificationsScreen, access: EVERY_ROLE, path: "notifications" },
	Announcements: { component: AnnouncementsScreen, access: EVERY_ROLE, path: "announcements" },
	NewAnnouncement: {
		component: NewAnnouncementScreen,
		access: ["admin", "teacher"],
		path: "announcements/new",
	},
	Announcement: { component: AnnouncementScreen, access: EVERY_ROLE, path: "announcements/:announcementId" },
} satisfies ScreenDefinitions
