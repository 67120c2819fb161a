import type { NotificationKindDefinitions } from "../notifications/notification"

export const schoolNotificationKinds = {} satisfies NotificationKindDefinitions
