import type { NotificationKindDefinitions } from "../notifications/notification"

export const purchasesNotificationKinds = {} satisfies NotificationKindDefinitions
