import type { NotificationKindDefinitions } from "../notifications/notification"

export const tasksNotificationKinds = {} satisfies NotificationKindDefinitions
