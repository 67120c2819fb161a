export const rewards = {
	ledger: { redemption: "Gift", refund: "Stars returned", goalReward: "Goal reward" },
	notifications: {
		giftOffered: "A new gift to aim for",
		giftRequested: "{{name}} asked for a gift",
		giftRequestCancelled: "{{name}} cancelled a gift request",
		giftGranted: "It’s yours!",
		giftDeclined: "Not this time",
		giftDeclinedBody: "Your stars for “{{gift}}” are back.",
		goalSet: "You have a new goal",
		goalReachedChild: "You reached your goal!",
		goalReachedAdult: "{{name}} reached a goal",
		goalRewardAwaitingBody: "{{goal}} · the reward is waiting for approval",
		goalRewardGranted: "Your goal reward is here!",
		goalRewardDeclined: "No reward this time",
		goalRewardDeclinedBody: "You still reached “{{goal}}”, and your stars are still yours.",
	},
}

export const rewardsErrors = {
	"gift-unavailable": "This gift is already taken or promised.",
	"gift-changed": "This gift has just changed. Take another look.",
	"too-many-gifts": "You can offer up to {{limit}} gifts at a time. Delete one first.",
	"too-many-goals": "A child can have up to {{limit}} goals at a time. Delete one first.",
	"goal-target-too-low": "Choose more stars than your child already has",
	"goal-already-reached": "This goal has already been reached.",
	"goal-reward-not-waiting": "This reward isn’t waiting for a decision.",
}
