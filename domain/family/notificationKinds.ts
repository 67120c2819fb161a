import type { NotificationKindDefinitions } from "../notifications/notification"

export const familyNotificationKinds = {
	guardianJoined: { illustration: "handshake", path: "guardians", recipients: ["parent"] },
	guardianLeft: { illustration: "bustsInSilhouette", path: "guardians", recipients: ["parent"] },
	// A removed guardian is a parent again by the time this arrives.
	guardianRemoved: { illustration: "bustsInSilhouette", path: "settings", recipients: ["parent"] },
} satisfies NotificationKindDefinitions
