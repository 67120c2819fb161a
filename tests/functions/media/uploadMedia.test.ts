import { MAX_FILE_BYTES } from "@najma/domain"
import { ONE_PIXEL_PNG_BASE64 } from "../../../dev/fakes/samplePhoto"
import { createTestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"

const server = createTestServer()
const photo = { kind: "childPhoto", base64: ONE_PIXEL_PNG_BASE64 } as const

describe("uploadMedia", () => {
	it("stores the bytes at the returned URL", async () => {
		const { parent } = await createTestFamily(server)

		const { url } = await server.callFunction(parent, "uploadMedia", photo)

		expect((await server.mediaStore.read(url))?.toString("base64")).toBe(ONE_PIXEL_PNG_BASE64)
	})

	it.each([
		["a web page", Buffer.from("<html></html>"), "not-an-image"],
		["a PDF", Buffer.from("%PDF-1.7"), "not-an-image"],
		["a file over 5 MB", Buffer.alloc(MAX_FILE_BYTES + 1), "file-too-large"],
	])("refuses %s as a photo", async (_description, bytes, expectedCode) => {
		const { parent } = await createTestFamily(server)

		const upload = server.callFunction(parent, "uploadMedia", { ...photo, base64: bytes.toString("base64") })

		await expect(upload).rejects.toMatchObject({ code: expectedCode })
	})
})

describe("removeMedia", () => {
	it("deletes the caller's own upload", async () => {
		const { parent } = await createTestFamily(server)
		const { url } = await server.callFunction(parent, "uploadMedia", photo)

		await server.callFunction(parent, "removeMedia", { url })

		expect(await server.mediaStore.read(url)).toBeNull()
	})

	it("refuses another user's upload", async () => {
		const { parent, guardian } = await createTestFamily(server)
		const { url } = await server.callFunction(parent, "uploadMedia", photo)

		await expect(server.callFunction(guardian, "removeMedia", { url })).rejects.toMatchObject({
			code: "not-found",
		})
	})
})
