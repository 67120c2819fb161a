import { type Scenario, tapButton } from "../scenario"

export const scenarios: Scenario[] = [
	{
		name: "family-attendance",
		account: "parent",
		path: "academics",
		variants: ["loading", "error", "offline", "narrow", "stress", "tall"],
	},
	{
		name: "family-grades",
		account: "parent",
		path: "academics/grades",
		variants: ["empty", "narrow", "stress"],
	},
	{ name: "family-behaviour", account: "parent", path: "academics/behaviour", variants: ["empty", "stress"] },
	{ name: "family-pending", account: "pendingParent", path: "academics" },
	{ name: "family-absence-note", account: "parent", path: "absence-note", variants: ["stress"] },
	{
		name: "staff-attendance",
		account: "teacher",
		path: "attendance/4B",
		variants: ["loading", "empty", "error"],
	},
	{
		name: "staff-attendance-exception",
		account: "teacher",
		path: "attendance/4B",
		runSteps: (page) => tapButton(page, /^Adam Khalil.*: Present/),
		variants: ["narrow", "stress", "offline"],
	},
	{ name: "staff-marks", account: "teacher", path: "marks/4B", variants: ["empty"] },
	{
		name: "staff-assessment",
		account: "teacher",
		path: "assessments/huda_4B-maths-quiz",
		variants: ["narrow", "stress"],
	},
	{
		name: "staff-assessment-errors",
		account: "teacher",
		path: "marks/4B/term2/maths/new",
		async runSteps(page) {
			await page.getByLabel("Mark for Adam Khalil").fill("12")
			await tapButton(page, "Save marks")
		},
	},
	{
		name: "staff-behaviour",
		account: "teacher",
		path: "behaviour/4B",
		runSteps: (page) => page.getByRole("radio", { name: "Worked hard" }).click(),
		variants: ["narrow", "stress"],
	},
]
