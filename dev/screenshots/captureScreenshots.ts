// Captures screenshots/<area>/<screen>[-<variant>].<language>.png. Arguments are patterns that select among those names.
import { readdirSync } from "node:fs"
import path from "node:path"
import { usersCollection } from "@najma/domain"
import { createLocalContext } from "../emulators/localServer"
import { SEED_ACCOUNTS } from "../seed/accounts"
import { seedDatabase } from "../seed/seedDatabase"
import { captureScenario } from "./captureScenario"
import { launchPreviewBrowser, type PreviewBrowser } from "./previewBrowser"
import type { Scenario, Variant } from "./scenario"

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios")
const PARALLEL_PAGE_COUNT = 3

type Capture = { fileName: string; scenario: Scenario; variant?: Variant }

async function listCaptures(): Promise<Capture[]> {
	const captures: Capture[] = []
	for (const scenarioFile of readdirSync(SCENARIO_DIRECTORY)) {
		const { scenarios } = (await import(path.join(SCENARIO_DIRECTORY, scenarioFile))) as {
			scenarios: Scenario[]
		}
		for (const scenario of scenarios) {
			const fileName = `${path.parse(scenarioFile).name}/${scenario.name}`
			captures.push({ fileName, scenario })
			for (const variant of scenario.variants ?? [])
				captures.push({ fileName: `${fileName}-${variant}`, scenario, variant })
		}
	}
	return captures
}

/** Takes captures from `queue` until it is empty. Several calls can share one queue. */
async function drainQueue(browser: PreviewBrowser, queue: Capture[]): Promise<void> {
	for (let capture = queue.shift(); capture; capture = queue.shift()) {
		const errors = await captureScenario(browser, capture.fileName, capture.scenario, capture.variant)
		console.log([`${errors.length > 0 ? "FAILED" : "saved"} ${capture.fileName}`, ...errors].join("\n"))
		if (errors.length > 0) process.exitCode = 1
	}
}

async function captureScreenshots(patterns: string[]): Promise<void> {
	const isSeeded = await createLocalContext().database.find(usersCollection, SEED_ACCOUNTS.parent.id)
	const [browser] = await Promise.all([launchPreviewBrowser(), isSeeded ? null : seedDatabase()])
	const selection = new RegExp(patterns.join("|"))
	const captures = (await listCaptures()).filter(({ fileName }) => selection.test(fileName))

	const readOnlyCaptures = captures.filter(({ scenario }) => !scenario.revertSteps)
	await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, () => drainQueue(browser, readOnlyCaptures)))
	// These change the seeded data for a moment, so nothing else runs beside them.
	await drainQueue(
		browser,
		captures.filter(({ scenario }) => scenario.revertSteps),
	)
	await browser.closeBrowser()
}

void captureScreenshots(process.argv.slice(2))
