import type { Scenario } from "../scenario"

export const scenarios: Scenario[] = [
	{
		name: "dashboard",
		account: "parent",
		variants: ["tall", "narrow", "wide", "stress", "loading", "empty", "error", "offline"],
	},
	{ name: "guardian-dashboard", account: "guardian" },
	{ name: "first-run", account: "newParent" },
	{ name: "child-school", account: "layla", path: "school" },
	{ name: "admin", account: "admin" },
	{ name: "teacher", account: "teacher", variants: ["narrow", "stress"] },
	{ name: "clerk", account: "clerk" },
	{ name: "librarian", account: "librarian" },
	{ name: "officer", account: "officer" },
]
