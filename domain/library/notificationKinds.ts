import type { NotificationKindDefinitions } from "../notifications/notification"

export const libraryNotificationKinds = {} satisfies NotificationKindDefinitions
