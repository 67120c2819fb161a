import type { NotificationKindDefinitions } from "../notifications/notification"

export const authNotificationKinds = {} satisfies NotificationKindDefinitions
