import { type Scenario, tapButton } from "../scenario"

export const scenarios: Scenario[] = [
	{
		name: "child",
		account: "layla",
		path: "rewards",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{
		name: "child-redeem",
		account: "layla",
		path: "rewards",
		runSteps: (page) => tapButton(page, "Redeem Ice cream"),
	},
	{
		name: "child-cancel",
		account: "layla",
		path: "rewards",
		runSteps: (page) => tapButton(page, "Requested: Film night"),
	},
	{
		name: "parent",
		account: "parent",
		path: "rewards",
		variants: ["tall", "empty", "offline", "narrow", "stress"],
	},
	{ name: "parent-goal-reward", account: "parent", path: "rewards?child=sara_noor" },
	{
		name: "parent-decline",
		account: "parent",
		path: "rewards",
		runSteps: (page) => tapButton(page, "Decline Film night"),
	},
	{ name: "guardian", account: "guardian", path: "rewards?child=sara_omar" },
	{
		name: "form-new-gift",
		account: "parent",
		path: "rewards/new-gift",
		runSteps: (page) => tapButton(page, "Ice cream"),
		variants: ["narrow", "stress"],
	},
	{
		name: "form-delete-gift",
		account: "parent",
		path: "rewards/gifts/sara_bike",
		runSteps: (page) => tapButton(page, "Delete gift"),
	},
	{
		name: "form-new-goal-errors",
		account: "parent",
		path: "rewards/new-goal",
		runSteps: (page) => tapButton(page, "Set goal"),
	},
	{ name: "form-edit-goal", account: "parent", path: "rewards/goals/sara_camping" },
	{ name: "history-stars", account: "parent", path: "rewards/stars", variants: ["empty"] },
	{ name: "history-gifts", account: "parent", path: "rewards/gifts" },
	{ name: "history-goals", account: "omar", path: "rewards/goals" },
]
