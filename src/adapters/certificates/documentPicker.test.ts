import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import { documentPicker } from "./documentPicker"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-file-system", () => ({ File: jest.fn() }))

/** Makes the next pick succeed, and returns the mock of the file's cached copy. */
function mockPickedFile(byteCount: number) {
	const cachedCopy = { size: byteCount, base64: async () => "JVBERi0=", delete: jest.fn() }
	jest.mocked(File).mockImplementationOnce(() => cachedCopy as unknown as File)
	jest.mocked(getDocumentAsync).mockResolvedValueOnce({
		canceled: false,
		assets: [{ name: "award.pdf", uri: "file:///cache/copy", lastModified: 0 }],
	})
	return cachedCopy
}

describe("documentPicker", () => {
	it("returns the file's name and content", async () => {
		mockPickedFile(5)

		expect(await documentPicker.pickDocument()).toEqual({ name: "award.pdf", base64: "JVBERi0=" })
	})

	it("returns null when the user cancels", async () => {
		jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null })

		expect(await documentPicker.pickDocument()).toBeNull()
	})

	it("rejects a file over 5 MB", async () => {
		mockPickedFile(5 * 1024 * 1024 + 1)

		await expect(documentPicker.pickDocument()).rejects.toMatchObject({ code: "file-too-large" })
	})

	it("deletes the cached copy", async () => {
		const cachedCopy = mockPickedFile(5)

		await documentPicker.pickDocument()

		expect(cachedCopy.delete).toHaveBeenCalledTimes(1)
	})
})
