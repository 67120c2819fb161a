import type { NotificationKindDefinitions } from "../notifications/notification"

const PURCHASE_PATH = "purchases/:purchaseId"

export const purchasesNotificationKinds = {
	purchaseMade: { illustration: "shoppingBags", path: PURCHASE_PATH, recipients: ["parent"] },
	purchaseAwaiting: { illustration: "hourglassNotDone", path: PURCHASE_PATH, recipients: ["parent"] },
	purchaseApproved: { illustration: "checkMarkButton", path: PURCHASE_PATH, recipients: ["child"] },
	purchaseDeclined: { illustration: "shoppingBags", path: PURCHASE_PATH, recipients: ["child"] },
	purchaseExpired: { illustration: "alarmClock", path: PURCHASE_PATH, recipients: ["parent", "child"] },
	purchaseRefunded: { illustration: "receipt", path: PURCHASE_PATH, recipients: ["parent", "child"] },
	mealRefunded: { illustration: "receipt", path: "meals/:mealOrderId", recipients: ["parent"] },
	childBalanceLow: { illustration: "purse", path: "store", recipients: ["parent"] },
} satisfies NotificationKindDefinitions

export type OrderNotificationKind = Exclude<keyof typeof purchasesNotificationKinds, "childBalanceLow">
