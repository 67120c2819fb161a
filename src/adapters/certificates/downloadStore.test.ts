import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { downloadStore } from "./downloadStore"

const mockSizesByUri = new Map<string, number>()

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-file-system", () => {
	class Entry {
		static downloadFileAsync = jest.fn()
		uri: string
		constructor(...segments: (Entry | string)[]) {
			this.uri = segments.map((segment) => (typeof segment === "string" ? segment : segment.uri)).join("/")
		}
		get fileUris() {
			return [...mockSizesByUri.keys()].filter((uri) => uri.startsWith(this.uri))
		}
		get exists() {
			return this.fileUris.length > 0
		}
		get size() {
			return mockSizesByUri.get(this.uri) ?? 0
		}
		create() {}
		delete() {
			this.fileUris.forEach((uri) => mockSizesByUri.delete(uri))
		}
		async move(destination: Entry) {
			mockSizesByUri.set(destination.uri, this.size)
			this.delete()
		}
	}
	return { Directory: Entry, File: Entry, Paths: { document: "file:///documents" } }
})

const REPORT = {
	url: "https://example.com/serveMedia/certificate-01",
	name: "Layla - Report.pdf",
	contentType: "application/pdf",
} as const

/** Makes the next download write half of its bytes, then finish or fail. */
function mockDownload(error?: Error) {
	jest.mocked(File.downloadFileAsync).mockImplementationOnce(async (_url, destination, options) => {
		mockSizesByUri.set(destination.uri, 50)
		options?.onProgress?.({ bytesWritten: 50, totalBytes: 100 })
		if (error) throw error
		return destination as File
	})
}

beforeEach(() => mockSizesByUri.clear())

describe("downloadStore", () => {
	it("reports progress as a ratio", async () => {
		const onProgress = jest.fn()
		mockDownload()

		await downloadStore.downloadFile(REPORT, onProgress)

		expect(onProgress).toHaveBeenCalledWith(0.5)
	})

	it("has a file once its download is complete", async () => {
		mockDownload()

		await downloadStore.downloadFile(REPORT, jest.fn())

		expect(downloadStore.hasDownload(REPORT)).toBe(true)
	})

	it("reports a lost connection as download-failed", async () => {
		mockDownload(new Error("connection lost"))

		await expect(downloadStore.downloadFile(REPORT, jest.fn())).rejects.toMatchObject({
			code: "download-failed",
		})
	})

	it("does not count a partial file as downloaded", async () => {
		mockDownload(new Error("connection lost"))

		await downloadStore.downloadFile(REPORT, jest.fn()).catch(jest.fn())

		expect(downloadStore.hasDownload(REPORT)).toBe(false)
	})

	it("shares the local file under its readable name", async () => {
		await downloadStore.shareDownload(REPORT)

		expect(shareAsync).toHaveBeenCalledWith("file:///documents/downloads/certificate-01/Layla - Report.pdf", {
			mimeType: "application/pdf",
			dialogTitle: "Layla - Report.pdf",
		})
	})

	it("deletes every download", async () => {
		mockDownload()
		await downloadStore.downloadFile(REPORT, jest.fn())

		downloadStore.deleteAllDownloads()

		expect(mockSizesByUri.size).toBe(0)
	})
})
