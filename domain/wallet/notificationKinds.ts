import type { NotificationKindDefinitions } from "../notifications/notification"

export const walletNotificationKinds = {
	topUpVerified: { illustration: "creditCard", path: "wallet", recipients: ["parent"] },
	topUpRefused: { illustration: "warning", path: "wallet", recipients: ["parent"] },
	topUpRequested: { illustration: "purse", path: "wallet", recipients: ["parent"] },
	moneyReceived: { illustration: "coin", path: "wallet", recipients: ["child"] },
	moneyTakenBack: { illustration: "purse", path: "wallet", recipients: ["child"] },
	cashDeposited: { illustration: "dollarBanknote", path: "wallet", recipients: ["parent"] },
	cashDepositReversed: { illustration: "dollarBanknote", path: "wallet", recipients: ["parent"] },
	payoutRequested: { illustration: "bank", path: "office", recipients: ["admin"] },
	payoutCancelled: { illustration: "bank", path: "office", recipients: ["admin"] },
	payoutPaid: { illustration: "bank", path: "wallet", recipients: ["parent"] },
	payoutDeclined: { illustration: "bank", path: "wallet", recipients: ["parent"] },
	savingsGoalStarted: { illustration: "moneyBag", path: "wallet/child", recipients: ["parent", "guardian"] },
	savingsGoalAssigned: { illustration: "moneyBag", path: "wallet", recipients: ["child"] },
} satisfies NotificationKindDefinitions
