import type { NotificationKindDefinitions } from "../notifications/notification"

export const walletNotificationKinds = {} satisfies NotificationKindDefinitions
