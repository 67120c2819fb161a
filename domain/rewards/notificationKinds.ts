import type { NotificationKindDefinitions } from "../notifications/notification"

export const rewardsNotificationKinds = {} satisfies NotificationKindDefinitions
