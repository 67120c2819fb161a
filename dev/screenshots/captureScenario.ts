import { DEEP_LINK_PREFIX, LANGUAGES } from "@najma/domain"
import type { Page } from "playwright-core"
import { SEED_ACCOUNTS } from "../seed/accounts"
import type { PreviewBrowser } from "./previewBrowser"
import type { Scenario, Variant } from "./scenario"

const ANIMATION_MS = 400
// The preview draws each Text as a `div` with a `dir` attribute and no `div` inside, or as a heading.
const LARGE_TEXT_CSS = ":is(div[dir], h1):not(:has(div)), input, textarea { zoom: 1.3 }"

function getViewport(variant?: Variant): { width: number; height: number } {
	if (variant === "narrow") return { width: 320, height: 640 }
	if (variant === "wide") return { width: 430, height: 932 }
	return { width: 390, height: variant === "tall" ? 1500 : 844 }
}

async function waitUntilSettled(page: Page, variant?: Variant): Promise<void> {
	await page.waitForTimeout(ANIMATION_MS)
	if (variant !== "loading") await page.waitForFunction(() => !document.querySelector('[aria-busy="true"]'))
	await page.waitForFunction(() =>
		[...document.images].every(
			(image) => image.complete || !image.checkVisibility() || image.y > innerHeight,
		),
	)
	await page.waitForTimeout(ANIMATION_MS)
}

async function openScreen(
	page: Page,
	{ account, path, runSteps }: Scenario,
	variant?: Variant,
): Promise<void> {
	if (variant === "loading" || variant === "error" || variant === "empty") {
		await page.evaluate((fault) => najmaPreview.services.networkMonitor.setReadFault(fault), variant)
	}
	if (variant === "stress") {
		await page.addStyleTag({ content: LARGE_TEXT_CSS })
		await page.evaluate(() => najmaPreview.setFontScale(1.3))
		await page.evaluate(() => najmaPreview.services.networkMonitor.simulateLargeFamily())
	}
	await page.getByRole("heading").first().waitFor()
	if (account) {
		await page.evaluate((userId) => najmaPreview.switchAccount(userId), SEED_ACCOUNTS[account].id)
		await page.getByRole("heading").first().waitFor()
	}
	if (path)
		await page.evaluate((link) => najmaPreview.services.pushGateway.tapPush(link), DEEP_LINK_PREFIX + path)
	await waitUntilSettled(page, variant)
	if (variant === "offline")
		await page.evaluate(() => najmaPreview.services.networkMonitor.setConnected(false))
	await runSteps?.(page)
}

/** Saves one state of a screen in both languages, and returns the errors that the page logged. */
export async function captureScenario(
	browser: PreviewBrowser,
	fileName: string,
	scenario: Scenario,
	variant?: Variant,
): Promise<string[]> {
	const { page, errors } = await browser.openPage(getViewport(variant))
	try {
		await openScreen(page, scenario, variant)
		for (const language of LANGUAGES) {
			await page.evaluate((nextLanguage) => najmaPreview.setLanguage(nextLanguage), language)
			await waitUntilSettled(page, variant)
			await page.screenshot({ path: `screenshots/${fileName}.${language}.png` })
		}
	} catch (error) {
		errors.push(String(error))
		await page.screenshot({ path: `screenshots/${fileName}.failed.png` })
	}
	await page.evaluate(() => najmaPreview.setLanguage("en"))
	await scenario.revertSteps?.(page).catch((error: unknown) => errors.push(String(error)))
	await page.evaluate(() => najmaPreview.closeApp())
	await page.close()
	return errors
}
