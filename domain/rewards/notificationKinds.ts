import type { NotificationKindDefinitions } from "../notifications/notification"

export const rewardsNotificationKinds = {
	giftOffered: { illustration: "wrappedGift", path: "rewards", recipients: ["child"] },
	giftRequested: { illustration: "wrappedGift", path: "rewards", recipients: ["parent"] },
	giftRequestCancelled: { illustration: "wrappedGift", path: "rewards", recipients: ["parent"] },
	giftGranted: { illustration: "partyPopper", path: "rewards/gifts", recipients: ["child"] },
	giftDeclined: { illustration: "star", path: "rewards", recipients: ["child"] },
	goalSet: { illustration: "bullseye", path: "rewards", recipients: ["child"] },
	goalReached: {
		illustration: "trophy",
		path: "rewards/goals",
		recipients: ["parent", "guardian", "child"],
	},
	goalRewardAwaiting: {
		illustration: "trophy",
		path: "rewards",
		recipients: ["parent", "guardian", "child"],
	},
	goalRewardDecided: { illustration: "trophy", path: "rewards/goals", recipients: ["child"] },
} satisfies NotificationKindDefinitions
