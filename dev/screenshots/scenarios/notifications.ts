import { type Scenario, tapButton } from "../scenario"

export const scenarios: Scenario[] = [
	{
		name: "feed",
		account: "parent",
		path: "notifications",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{ name: "announcements", account: "parent", path: "announcements", variants: ["empty"] },
	{ name: "announcement", account: "teacher", path: "announcements/huda_trip" },
	{ name: "staff-announcements", account: "admin", path: "announcements" },
	{
		name: "new-announcement",
		account: "admin",
		path: "announcements/new",
		runSteps: (page) => tapButton(page, /^Post$/),
	},
]
