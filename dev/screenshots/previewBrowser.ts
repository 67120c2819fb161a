import { execFile } from "node:child_process"
import { once } from "node:events"
import { createServer } from "node:http"
import { promisify } from "node:util"
import { chromium, type Page } from "playwright-core"
import serveStatic from "sirv"
import { getEnvironmentAddress, getHostAndPort, getPort } from "../emulators/ports"
import { requireProgram } from "../scripts/requireProgram"

export type PreviewPage = { page: Page; errors: string[] }
export type PreviewBrowser = {
	openPage: (viewport: { width: number; height: number }) => Promise<PreviewPage>
	closeBrowser: () => Promise<void>
}

/** Exports the preview, serves it on the loopback interface and launches Chromium. */
export async function launchPreviewBrowser(): Promise<PreviewBrowser> {
	const executablePath = requireProgram(
		[process.env.CHROMIUM_PATH ?? "chromium", "chromium-browser", "google-chrome"],
		"Chromium",
	)
	await promisify(execFile)("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
		cwd: "dev/preview",
		env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
	})

	const address = getEnvironmentAddress()
	const server = createServer(serveStatic("dev/preview/dist")).listen(
		getPort(address, "preview"),
		address.host,
	)
	await once(server, "listening")
	const browser = await chromium.launch({ executablePath })

	return {
		async openPage(viewport) {
			const page = await browser.newPage({
				viewport,
				locale: "en-US",
				timezoneId: "Asia/Riyadh",
				reducedMotion: "reduce",
			})
			const errors: string[] = []
			page.on("pageerror", (error) => errors.push(String(error.stack)))
			page.on("console", (message) => {
				// Chromium logs each refused call, such as a wrong code, as a failed resource.
				if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
					errors.push(message.text())
			})
			await page.goto(`http://${getHostAndPort(address, "preview")}`)
			return { page, errors }
		},
		async closeBrowser() {
			await browser.close()
			server.close()
		},
	}
}
