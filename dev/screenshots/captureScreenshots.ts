// Captures screenshots/<area>/<screen>[-<variant>].<language>.png. Arguments are patterns that select among those names.
import { readdirSync } from "node:fs"
import path from "node:path"
import { usersCollection } from "@najma/domain"
import { createLocalContext } from "../emulators/localServer"
import { SEED_ACCOUNTS } from "../seed/accounts"
import { seedDatabase } from "../seed/seedDatabase"
import { captureScenario } from "./captureScenario"
import { launchPreviewBrowser } from "./previewBrowser"
import type { Scenario } from "./scenario"

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios")

async function captureScreenshots(patterns: string[]): Promise<void> {
	const isSeeded = await createLocalContext().database.find(usersCollection, SEED_ACCOUNTS.parent.id)
	const [browser] = await Promise.all([launchPreviewBrowser(), isSeeded ? null : seedDatabase()])
	const selection = new RegExp(patterns.join("|"))

	for (const scenarioFile of readdirSync(SCENARIO_DIRECTORY)) {
		const { scenarios } = (await import(path.join(SCENARIO_DIRECTORY, scenarioFile))) as {
			scenarios: Scenario[]
		}
		for (const scenario of scenarios) {
			for (const variant of [undefined, ...(scenario.variants ?? [])]) {
				const fileName = `${path.parse(scenarioFile).name}/${scenario.name}${variant ? `-${variant}` : ""}`
				if (!selection.test(fileName)) continue
				const errors = await captureScenario(browser, fileName, scenario, variant)
				console.log([`${errors.length > 0 ? "FAILED" : "saved"} ${fileName}`, ...errors].join("\n"))
				if (errors.length > 0) process.exitCode = 1
			}
		}
	}
	await browser.closeBrowser()
}

void captureScreenshots(process.argv.slice(2))
