import type { NotificationKindDefinitions } from "../notifications/notification"

export const subscriptionNotificationKinds = {} satisfies NotificationKindDefinitions
