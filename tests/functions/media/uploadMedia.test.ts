import { certificatesCollection, DAY_MS, MAX_FILE_BYTES, uploadCountersCollection } from "@najma/domain"
import { ONE_PIXEL_PNG_BASE64 } from "../../../dev/fakes/samplePhoto"
import { createTestFamily } from "../../support/builders"
import { createTestClass, type TestClass } from "../../support/school"
import { createTestServer, TEST_NOW } from "../../support/server"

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

describe("the upload quota", () => {
	const MEGABYTE = 1024 * 1024
	const photoByteCount = Buffer.byteLength(ONE_PIXEL_PNG_BASE64, "base64")

	/** Uploads one photo, then raises the account's total to `byteCount`. */
	async function setUploadedBytes(user: { id: string }, byteCount: number) {
		await server.callFunction(user, "uploadMedia", photo)
		await server.updateDocument(uploadCountersCollection, user.id, { byteCount })
	}

	beforeEach(() => server.clock.setTime(TEST_NOW))

	it("refuses a parent's upload once earlier ones total 50 MB", async () => {
		const { parent } = await createTestFamily(server)
		await setUploadedBytes(parent, 50 * MEGABYTE - photoByteCount)
		await server.callFunction(parent, "uploadMedia", photo)

		await expect(server.callFunction(parent, "uploadMedia", photo)).rejects.toMatchObject({
			code: "upload-quota-exceeded",
			details: { limitMegabytes: 50 },
		})
	})

	it("resets after 24 hours", async () => {
		const { parent } = await createTestFamily(server)
		await setUploadedBytes(parent, 50 * MEGABYTE)
		server.clock.advanceTime(DAY_MS)

		expect(await server.callFunction(parent, "uploadMedia", photo)).toEqual({ url: expect.any(String) })
	})

	it("is separate for each account of a family", async () => {
		const { parent, guardian } = await createTestFamily(server)
		await setUploadedBytes(parent, 50 * MEGABYTE)

		expect(await server.callFunction(guardian, "uploadMedia", photo)).toEqual({ url: expect.any(String) })
	})

	describe("of a teacher", () => {
		function uploadCertificate({ teacher, child }: TestClass) {
			return server.callFunction(teacher, "uploadCertificate", {
				requestId: "request",
				grade: "4B",
				childId: child.id,
				kind: "certificate",
				title: "Spelling Bee",
				file: { name: "award.png", base64: ONE_PIXEL_PNG_BASE64 },
			})
		}

		it("accepts a certificate after 60 files of 5 MB", async () => {
			const fixture = await createTestClass(server)
			await setUploadedBytes(fixture.teacher, 60 * MAX_FILE_BYTES)

			await uploadCertificate(fixture)

			expect(await server.listWhere(certificatesCollection, "childId", fixture.child.id)).toHaveLength(1)
		})

		it("refuses a certificate after 500 MB", async () => {
			const fixture = await createTestClass(server)
			await setUploadedBytes(fixture.teacher, 500 * MEGABYTE)

			await expect(uploadCertificate(fixture)).rejects.toMatchObject({ code: "upload-quota-exceeded" })
		})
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
