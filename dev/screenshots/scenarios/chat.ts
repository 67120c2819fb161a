import type { Page } from "playwright-core"
import { type Scenario, tapButton } from "../scenario"

const THREAD_PATH = "chat/sara_layla__sara__huda"

async function sendMessage(page: Page): Promise<void> {
	await page.getByRole("textbox", { name: "Message" }).fill("I’ll send it with her tomorrow.")
	await tapButton(page, "Send")
}

async function queueMessage(page: Page): Promise<void> {
	await page.evaluate(() => najmaPreview.services.networkMonitor.setConnected(false))
	await sendMessage(page)
}

/** Readdresses the message to an administrator, who teaches no grade, so the server refuses it. */
async function failMessage(page: Page): Promise<void> {
	await page.route("**/handleChatRequest", (route) =>
		route.continue({ postData: route.request().postData()?.replace("__huda", "__faisal") }),
	)
	await sendMessage(page)
	await page.getByText("Not sent").waitFor()
}

async function openBlockSheet(page: Page): Promise<void> {
	await tapButton(page, "Conversation options")
	await tapButton(page, /^Block/)
}

export const scenarios: Scenario[] = [
	{
		name: "inbox-family",
		account: "parent",
		path: "chat",
		variants: ["loading", "empty", "error", "offline"],
	},
	{ name: "inbox-guardian", account: "guardian", path: "chat" },
	{ name: "inbox-teacher", account: "teacher", path: "chat", variants: ["empty", "narrow", "stress"] },
	{
		name: "thread",
		account: "parent",
		path: THREAD_PATH,
		variants: ["loading", "error", "narrow", "stress"],
	},
	{ name: "thread-queued", account: "parent", path: THREAD_PATH, runSteps: queueMessage },
	{ name: "thread-failed", account: "parent", path: THREAD_PATH, runSteps: failMessage },
	{ name: "thread-blocked", account: "teacher", path: "chat/parent3_child__parent3__huda" },
	{ name: "thread-new", account: "guardian", path: "chat/sara_layla__karim__huda" },
	{
		name: "thread-menu",
		account: "parent",
		path: THREAD_PATH,
		runSteps: (page) => tapButton(page, "Conversation options"),
	},
	{ name: "thread-block", account: "parent", path: THREAD_PATH, runSteps: openBlockSheet },
	{ name: "new-message", account: "teacher", path: "new-message" },
	{ name: "new-message-recipients", account: "teacher", path: "new-message/sara_layla" },
	{ name: "report-form", account: "parent", path: `${THREAD_PATH}/report` },
	{ name: "report-list", account: "admin", path: "chat-reports", variants: ["empty"] },
	{ name: "report-detail", account: "admin", path: "chat-reports/huda_report" },
]
