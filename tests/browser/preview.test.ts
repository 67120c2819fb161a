import { launchPreviewBrowser, type PreviewBrowser } from "../../dev/screenshots/previewBrowser"
import {
	addChild,
	approveTask,
	createTask,
	dismissCelebration,
	getVisibleByRole,
	issueLoginCode,
	markTaskDone,
	readJoinCode,
	registerSchool,
	signInChild,
	signUpParent,
} from "./firstRunSteps"

// With an empty Metro cache the export takes minutes, and other test files share the CPU.
const EXPORT_TIMEOUT_MS = 480_000
const FIRST_RUN_TIMEOUT_MS = 240_000
const VIEWPORT = { width: 390, height: 844 }

// The Firestore emulator sometimes never reports a write that commits while a listener starts.
jest.retryTimes(1, { logErrorsBeforeRetry: true })

let browser: PreviewBrowser

beforeAll(async () => {
	browser = await launchPreviewBrowser()
}, EXPORT_TIMEOUT_MS)

afterAll(() => browser.closeBrowser())

describe("the preview in a browser", () => {
	it("logs no error while it opens the welcome screen", async () => {
		const { page, errors } = await browser.openPage(VIEWPORT)

		await getVisibleByRole(page, "button", "Create an account").waitFor()

		expect(errors).toEqual([])
	})

	// Only a bundle can show this: Jest loads one copy of a library where Metro can load two.
	it("saves the live profile in the account's query cache", async () => {
		const { page } = await browser.openPage(VIEWPORT)

		await signUpParent(page)

		const storageKey = await page.waitForFunction(() =>
			Object.keys(localStorage).find((key) => localStorage.getItem(key)?.includes("Sara Nasser")),
		)
		expect(await storageKey.jsonValue()).toMatch(/^najma:account:\w+:queryCache$/)
	})

	it(
		"takes a new school and family to the child's first 10 stars",
		async () => {
			const admin = await browser.openPage(VIEWPORT)
			await registerSchool(admin.page)
			const joinCode = await readJoinCode(admin.page)
			const parent = await browser.openPage(VIEWPORT)
			await signUpParent(parent.page)
			await addChild(parent.page, "Layla Nasser", joinCode)
			const loginCode = await issueLoginCode(parent.page, "Layla Nasser")
			const child = await browser.openPage(VIEWPORT)
			await signInChild(child.page, loginCode)
			await createTask(parent.page, "Feed the cat", 10)
			await markTaskDone(child.page, "Feed the cat")

			await approveTask(parent.page, "Feed the cat")

			await dismissCelebration(child.page)
			expect(
				await getVisibleByRole(child.page, "button", /^My stars/)
					.getByLabel("10 stars")
					.innerText(),
			).toBe("10")
			expect([...admin.errors, ...parent.errors, ...child.errors]).toEqual([])
		},
		FIRST_RUN_TIMEOUT_MS,
	)
})
