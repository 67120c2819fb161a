import type { Language } from "@najma/domain"
import type { FakeServices } from "../fakes/createFakeServices"

/** What the preview exposes to the screenshot script and the browser tests. */
export type PreviewApi = {
	services: FakeServices
	setLanguage: (language: Language) => void
	/** Sets the text scale that layouts read, which a browser always reports as 1. */
	setFontScale: (fontScale: number) => void
	switchAccount: (userId: string) => Promise<void>
	closeApp: () => Promise<void>
}

declare global {
	var najmaPreview: PreviewApi
}
