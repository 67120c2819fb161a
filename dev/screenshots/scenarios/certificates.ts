import { DEEP_LINK_PREFIX } from "@najma/domain"
import type { Page } from "playwright-core"
import { type Scenario, tapButton } from "../scenario"

const CERTIFICATE_PATH = "certificates/huda_science_sara_layla"
const REPORT_PATH = "certificates/huda_reports_sara_layla"

async function previewCertificate(page: Page): Promise<void> {
	await page.getByRole("checkbox", { name: "Layla Haddad" }).click()
	await tapButton(page, "Preview")
}

async function submitDamagedFile(page: Page): Promise<void> {
	await page.evaluate(() => {
		const file = { name: "Spelling bee.pdf", base64: btoa("%PDF-1.7") }
		najmaPreview.services.documentPicker.pickDocument = async () => file
	})
	await tapButton(page, /^File$/)
	await tapButton(page, /^Student$/)
	await page.getByRole("radio", { name: "Layla Haddad" }).click()
	await page.getByLabel("Title").fill("Spelling Bee Finalist")
	await tapButton(page, "Send to the family")
}

/** Opens the certificate through a backend that reports it as not drawn. */
function openUnfinishedCertificate(page: Page, status: "preparing" | "failed"): Promise<void> {
	return page.evaluate(
		({ fields, link }) => {
			const { backend, pushGateway } = najmaPreview.services
			const { subscribeToDocument } = backend
			backend.subscribeToDocument = (collection, id, observer) => {
				const { onData } = observer
				if (collection.name === "certificates") {
					observer.onData = (document, isFromCache) =>
						onData(document && { ...document, ...fields }, isFromCache)
				}
				return subscribeToDocument(collection, id, observer)
			}
			pushGateway.tapPush(link)
		},
		{ fields: { status, files: null }, link: DEEP_LINK_PREFIX + CERTIFICATE_PATH },
	)
}

export const scenarios: Scenario[] = [
	{
		name: "list",
		account: "parent",
		path: "certificates",
		variants: ["loading", "empty", "error", "offline", "narrow", "stress"],
	},
	{
		name: "achievements",
		account: "layla",
		path: "certificates",
		runSteps: (page) => page.getByRole("tab", { name: "Achievements" }).click(),
	},
	{
		name: "detail",
		account: "parent",
		path: CERTIFICATE_PATH,
		variants: ["loading", "offline", "narrow", "stress"],
	},
	{
		name: "downloaded",
		account: "parent",
		path: CERTIFICATE_PATH,
		runSteps: (page) => tapButton(page, "Download PDF"),
	},
	{
		name: "zoom",
		account: "parent",
		path: REPORT_PATH,
		runSteps: (page) => tapButton(page, /Term 1 Report/),
	},
	{ name: "preparing", account: "parent", runSteps: (page) => openUnfinishedCertificate(page, "preparing") },
	{ name: "unfinished", account: "parent", runSteps: (page) => openUnfinishedCertificate(page, "failed") },
	{ name: "report", account: "parent", path: REPORT_PATH, variants: ["tall"] },
	{ name: "milestone", account: "parent", path: "certificates/sara_layla_tasks1" },
	{
		name: "issued",
		account: "teacher",
		path: "certificates?grade=4B",
		variants: ["empty", "narrow", "stress"],
	},
	{
		name: "batch",
		account: "teacher",
		path: "certificates/batches/huda_reports",
		variants: ["narrow", "stress"],
	},
	{ name: "award", account: "teacher", path: "certificates/new/4B", variants: ["empty"] },
	{
		name: "wording",
		account: "teacher",
		path: "certificates/new/4B",
		runSteps: (page) => tapButton(page, "Edit wording"),
	},
	{
		name: "preview",
		account: "teacher",
		path: "certificates/new/4B",
		runSteps: previewCertificate,
		variants: ["narrow", "stress"],
	},
	{
		name: "grade-reports",
		account: "teacher",
		path: "certificates/reports/4B",
		runSteps: (page) => tapButton(page, "Add a comment for Layla Haddad"),
		variants: ["narrow", "stress"],
	},
	{
		name: "grade-preview",
		account: "teacher",
		path: "certificates/reports/2A",
		runSteps: (page) => tapButton(page, "Preview"),
	},
	{ name: "grade-no-marks", account: "admin", path: "certificates/reports/1A" },
	{ name: "upload", account: "teacher", path: "certificates/upload/4B", runSteps: submitDamagedFile },
	{ name: "manage", account: "teacher", path: REPORT_PATH },
	{ name: "correct", account: "teacher", path: REPORT_PATH, runSteps: (page) => tapButton(page, "Correct") },
	{
		name: "correct-wording",
		account: "teacher",
		path: CERTIFICATE_PATH,
		runSteps: (page) => tapButton(page, "Correct"),
	},
	{
		name: "revoke",
		account: "teacher",
		path: CERTIFICATE_PATH,
		runSteps: (page) => tapButton(page, "Revoke"),
	},
]
