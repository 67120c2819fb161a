// pdf.js is an ES module that Jest cannot load, so these calls go to the bundle in the Functions emulator.
import { MAX_FILE_BYTES, mediaRecordsCollection } from "@najma/domain"
import { createCanvas, loadImage } from "@napi-rs/canvas"
import { callFunction } from "../../../src/services/backend"
import { buildPasswordProtectedPdf, buildPdf, createCertificateFixture } from "../../support/certificates"
import { closeTestClient, connectTestClient } from "../../support/client"
import { connectAppServer } from "../../support/server"

const server = connectAppServer()
const PNG = createCanvas(200, 100).encodeSync("png")
const JPEG = createCanvas(200, 100).encodeSync("jpeg")

let fixture: Awaited<ReturnType<typeof createCertificateFixture>>
let client: Awaited<ReturnType<typeof connectTestClient>>

beforeEach(async () => {
	fixture = await createCertificateFixture(server)
	client = await connectTestClient(fixture.teacher)
})

afterEach(() => closeTestClient(client))

function uploadFile(name: string, bytes: Buffer) {
	return callFunction(client.backend, "uploadCertificate", {
		requestId: "request",
		grade: "4B",
		childId: fixture.child.id,
		kind: "certificate",
		title: "Spelling Bee",
		file: { name, base64: bytes.toString("base64") },
	})
}

function buildPngWithSide(pixelCount: number) {
	const bytes = Buffer.from(PNG)
	bytes.writeUInt32BE(pixelCount, 16)
	bytes.writeUInt32BE(pixelCount, 20)
	return bytes
}

describe("uploadCertificate", () => {
	it.each([
		{ name: "award.pdf", bytes: buildPdf() },
		{ name: "award.png", bytes: PNG },
		{ name: "AWARD.JPG", bytes: JPEG },
		{ name: "no extension", bytes: JPEG },
	])("stores $name unchanged", async ({ name, bytes }) => {
		await uploadFile(name, bytes)

		const { files } = await fixture.getCertificate()
		expect((await server.mediaStore.read(files!.ar.fileUrl))?.equals(bytes)).toBe(true)
	})

	it("draws a PDF's first page as the preview", async () => {
		await uploadFile("award.pdf", buildPdf())

		const { files } = await fixture.getCertificate()
		const context = createCanvas(1, 1).getContext("2d")
		context.drawImage(await loadImage((await server.mediaStore.read(files!.en.previewUrl))!), 0, 0)
		expect([...context.getImageData(0, 0, 1, 1).data].map((channel) => Math.round(channel / 255))).toEqual([
			0, 0, 1, 1,
		])
	})

	it.each([
		{ name: "locked.pdf", bytes: buildPasswordProtectedPdf(), code: "file-password-protected" },
		{ name: "truncated.pdf", bytes: buildPdf().subarray(0, 80), code: "file-corrupt" },
		{ name: "truncated.png", bytes: PNG.subarray(0, -20), code: "file-corrupt" },
		{ name: "truncated.jpg", bytes: JPEG.subarray(0, -20), code: "file-corrupt" },
		{ name: "bad-checksum.png", bytes: buildPngWithSide(50), code: "file-corrupt" },
		{ name: "document.pdf", bytes: Buffer.from("PK word/document.xml"), code: "file-mislabelled" },
		{ name: "photo.pdf", bytes: PNG, code: "file-mislabelled" },
		{ name: "notes.txt", bytes: Buffer.from("notes"), code: "file-type-unsupported" },
		{ name: "empty.pdf", bytes: Buffer.alloc(0), code: "file-empty" },
		{ name: "oversize.pdf", bytes: Buffer.concat([buildPdf()], MAX_FILE_BYTES + 1), code: "file-too-large" },
		{ name: "poster.png", bytes: buildPngWithSide(8000), code: "image-too-large" },
	])("refuses $name with $code", async ({ name, bytes, code }) => {
		await expect(uploadFile(name, bytes)).rejects.toMatchObject({ code })
	})

	it("keeps one file and one preview when a request is sent twice", async () => {
		await uploadFile("award.png", PNG)

		await uploadFile("award.png", PNG)

		expect(await server.listWhere(mediaRecordsCollection, "ownerId", fixture.child.id)).toHaveLength(2)
	})
})

describe("correctUploadedCertificate", () => {
	it.each([
		{ change: "keeps the file when none is given", file: null, contentType: "image/png" },
		{
			change: "replaces the file",
			file: { name: "new.jpg", base64: JPEG.toString("base64") },
			contentType: "image/jpeg",
		},
	])("$change", async ({ file, contentType }) => {
		await uploadFile("award.png", PNG)

		await callFunction(client.backend, "correctUploadedCertificate", {
			certificateId: fixture.certificateId,
			revision: 1,
			title: "Spelling Final",
			file,
		})

		expect(await fixture.getCertificate()).toMatchObject({
			title: { en: "Spelling Final" },
			files: { en: { contentType } },
		})
	})
})
