import type { Page } from "playwright-core"
import { type Scenario, tapButton } from "../scenario"

const FRACTIONS_PATH = "tasks/huda_fractions_sara_layla"
const PLANTS_PATH = "tasks/sara_pottedPlant_sara_layla"

function tapControl(page: Page, role: "tab" | "radio", name: string | RegExp): Promise<void> {
	return page.getByRole(role, { name }).filter({ visible: true }).first().click()
}

export const scenarios: Scenario[] = [
	{
		name: "list",
		account: "parent",
		path: "tasks",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{
		name: "list-pending",
		account: "parent",
		path: "tasks?child=sara_omar",
		runSteps: (page) => tapControl(page, "tab", /^Pending/),
	},
	{
		name: "calendar",
		account: "parent",
		path: "tasks",
		runSteps: (page) => tapButton(page, "Show calendar"),
	},
	{
		name: "form-new",
		account: "parent",
		path: "new-task",
		runSteps: (page) => tapButton(page, "Read 20 minutes"),
		variants: ["narrow", "stress"],
	},
	{
		name: "form-options",
		account: "parent",
		path: "new-task",
		async runSteps(page) {
			await tapControl(page, "radio", "Gift")
			await tapControl(page, "radio", "Weekly")
			await tapButton(page, "Create task")
		},
		variants: ["tall"],
	},
	{
		name: "form-link",
		account: "parent",
		path: "new-task",
		runSteps: (page) => tapButton(page, /^School assignment/),
	},
	{ name: "form-edit", account: "parent", path: `${PLANTS_PATH}/edit` },
	{ name: "form-homework-reward", account: "parent", path: "tasks/huda_bean_sara_layla/edit" },
	{ name: "series", account: "parent", path: "repeating-tasks" },
	{ name: "series-edit", account: "parent", path: "repeating-tasks/sara_automobile_sara_layla" },
	{ name: "review", account: "parent", path: FRACTIONS_PATH, variants: ["offline", "narrow", "stress"] },
	{
		name: "review-zoom",
		account: "parent",
		path: FRACTIONS_PATH,
		runSteps: (page) => tapButton(page, /^Zoom/),
	},
	{ name: "overview", account: "parent", path: PLANTS_PATH },
	{
		name: "overview-delete",
		account: "parent",
		path: PLANTS_PATH,
		runSteps: (page) => tapButton(page, "Delete task"),
	},
	{
		name: "overview-edit-scope",
		account: "parent",
		path: "tasks",
		async runSteps(page) {
			await tapControl(page, "tab", /^Pending/)
			await tapButton(page, /^Read 20 minutes/)
			await tapButton(page, "Edit")
		},
	},
	{
		name: "queue-decline",
		account: "parent",
		path: "approvals",
		runSteps: (page) => tapButton(page, /^Decline/),
	},
	{ name: "queue", account: "parent", path: "approvals", variants: ["empty", "narrow", "stress"] },
	{
		name: "queue-approve-all",
		account: "parent",
		path: "approvals",
		runSteps: (page) => tapButton(page, "Approve all tasks"),
	},
	{ name: "today", account: "layla", variants: ["loading", "empty", "offline", "narrow", "stress", "tall"] },
	{ name: "today-catch-up", account: "omar" },
	{ name: "celebration", account: "noor", variants: ["narrow", "stress"] },
	{ name: "child-task", account: "layla", path: PLANTS_PATH },
	{ name: "child-task-waiting", account: "layla", path: FRACTIONS_PATH },
	{ name: "child-task-rejected", account: "omar", path: "tasks/sara_teddyBear_sara_omar" },
	{
		name: "child-past",
		account: "layla",
		path: "tasks",
		runSteps: (page) => tapControl(page, "tab", "Past"),
	},
	{ name: "assignments", account: "teacher", path: "assignments", variants: ["empty"] },
	{ name: "assignment-progress", account: "teacher", path: "assignments/huda_fractions" },
	{ name: "assignment-edit", account: "teacher", path: "assignments/huda_bean/edit" },
	{ name: "assignment-new", account: "teacher", path: "new-assignment/4B" },
]
