import type { NotificationKindDefinitions } from "../notifications/notification"

const recipients = ["parent", "guardian"] as const

export const dismissalNotificationKinds = {
	pickupStarted: { illustration: "automobile", path: "pickup", recipients },
	pickupSiblingAdded: { illustration: "backpack", path: "pickup", recipients },
	pickupCodeLocked: { illustration: "locked", path: "pickup", recipients },
	pickupHandedOver: { illustration: "checkMarkButton", path: "pickups/:groupId", recipients },
	pickupCancelled: { illustration: "warning", path: "pickups/:groupId", recipients },
} satisfies NotificationKindDefinitions
