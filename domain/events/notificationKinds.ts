import type { NotificationKindDefinitions } from "../notifications/notification"

export const eventsNotificationKinds = {} satisfies NotificationKindDefinitions
