import type { Page } from "playwright-core"
import type { ReadFault } from "../fakes/fakeNetwork"
import type { SeedAccountName } from "../seed/accounts"

/**
 * "narrow" is 320 wide, "wide" is 430, and "tall" is high enough to show a long screen whole. "stress" has text at 130%,
 * six children and 40-character names.
 */
export type Variant = ReadFault | "offline" | "narrow" | "wide" | "tall" | "stress"

/** One screen to capture. Each file in scenarios/ exports a list of them as `scenarios`. */
export type Scenario = {
	name: string
	/** Signed out when omitted. */
	account?: SeedAccountName
	/** The deep link path to open; the account's home when omitted. */
	path?: string
	/** Runs in English, before each capture. */
	runSteps?: (page: Page) => Promise<unknown>
	/** Undoes what `runSteps` had to change, after the capture. */
	revertSteps?: (page: Page) => Promise<unknown>
	/** States to capture besides the loaded one. */
	variants?: Variant[]
}

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
	return page.getByRole("button", { name }).filter({ visible: true }).first().click()
}
