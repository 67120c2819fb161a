import type { NotificationKindDefinitions } from "../notifications/notification"

export const chatNotificationKinds = {} satisfies NotificationKindDefinitions
