import type { NotificationKindDefinitions } from "../notifications/notification"

export const familyNotificationKinds = {} satisfies NotificationKindDefinitions
