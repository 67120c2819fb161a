import type { Scenario } from "../scenario"

export const scenarios: Scenario[] = [
	{ name: "dashboard", account: "parent", variants: ["offline"] },
	{ name: "first-run", account: "newParent" },
]
