import type { NotificationKindDefinitions } from "../notifications/notification"

export const certificatesNotificationKinds = {} satisfies NotificationKindDefinitions
