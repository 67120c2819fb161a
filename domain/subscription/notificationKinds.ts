import type { NotificationKindDefinitions } from "../notifications/notification"

export const subscriptionNotificationKinds = {
	subscriptionActivated: { illustration: "crown", path: "subscription", recipients: ["parent"] },
	subscriptionRenewed: { illustration: "crown", path: "subscription", recipients: ["parent"] },
	subscriptionExpired: { illustration: "hourglassNotDone", path: "subscription", recipients: ["parent"] },
	subscriptionFailed: { illustration: "warning", path: "subscription", recipients: ["parent"] },
	allowancePaid: { illustration: "coin", path: "wallet/child", recipients: ["parent"] },
	allowanceUnfunded: { illustration: "purse", path: "wallet", recipients: ["parent"] },
} satisfies NotificationKindDefinitions
