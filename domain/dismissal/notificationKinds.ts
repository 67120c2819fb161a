import type { NotificationKindDefinitions } from "../notifications/notification"

export const dismissalNotificationKinds = {} satisfies NotificationKindDefinitions
