import type { NotificationKindDefinitions } from "../notifications/notification"

export const academicsNotificationKinds = {} satisfies NotificationKindDefinitions
