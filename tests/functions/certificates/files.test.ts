import {
	certificateBatchesCollection,
	certificateJobsCollection,
	certificatesCollection,
	certificateSummariesCollection,
	mediaRecordsCollection,
	MINUTE_MS,
} from "@najma/domain"
import { expireCertificateJobs } from "../../../functions/src/certificates/expireCertificateJobs"
import { runCertificateJob } from "../../../functions/src/certificates/runCertificateJob"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import { createTestChild } from "../../support/builders"
import { createCertificateFixture, getRenderJob, renderCertificateFiles } from "../../support/certificates"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

async function createIssuedFixture() {
	const fixture = await createCertificateFixture(server)
	await fixture.issueCertificates()
	return fixture
}

function listStoredFiles(child: { id: string }) {
	return server.listWhere(mediaRecordsCollection, "ownerId", child.id)
}

/** Runs a document's job on a store that accepts one file and then fails. */
async function runFailingJob(certificateId: string) {
	jest.spyOn(console, "error").mockImplementationOnce(() => {})
	const upload = jest
		.fn()
		.mockImplementationOnce(server.mediaStore.upload)
		.mockRejectedValue(new Error("store unavailable"))
	await runCertificateJob(
		{ ...server, mediaStore: { ...server.mediaStore, upload } },
		await getRenderJob(server, certificateId),
	)
}

describe("rendering", () => {
	it("stores a PDF and a preview for each language", async () => {
		const { child, certificateId } = await createIssuedFixture()

		await renderCertificateFiles(server, certificateId)

		expect((await listStoredFiles(child)).map(({ contentType }) => contentType).sort()).toEqual([
			"application/pdf",
			"application/pdf",
			"image/jpeg",
			"image/jpeg",
		])
	})

	it.each([
		["parent", "Layla received a certificate"],
		["guardian", "Layla received a certificate"],
		["child", "You received a certificate!"],
	] as const)("notifies the %s when the files are ready", async (role, expectedTitle) => {
		const fixture = await createIssuedFixture()

		await renderCertificateFiles(server, fixture.certificateId)

		expect(await server.listNotifications(fixture[role])).toMatchObject([
			{ title: { en: expectedTitle }, body: { ar: "معرض العلوم" } },
		])
	})

	it("keeps one set of files when a job runs twice at once", async () => {
		const { child, certificateId } = await createIssuedFixture()
		const job = await getRenderJob(server, certificateId)

		await Promise.all([runCertificateJob(server, job), runCertificateJob(server, job)])

		expect(await listStoredFiles(child)).toHaveLength(4)
	})

	it("marks the document failed when storage fails", async () => {
		const { certificateId, getCertificate } = await createIssuedFixture()

		await runFailingJob(certificateId)

		expect(await getCertificate()).toMatchObject({ status: "failed", files: null })
	})

	it("stores no file after a failure", async () => {
		const { child, certificateId } = await createIssuedFixture()

		await runFailingJob(certificateId)

		expect(await listStoredFiles(child)).toEqual([])
	})

	it.each(["parent", "teacher"] as const)("finishes a failed document that the %s retries", async (role) => {
		const fixture = await createIssuedFixture()
		const { certificateId } = fixture
		await runFailingJob(certificateId)

		await server.callFunction(fixture[role], "retryCertificate", { certificateId })

		await renderCertificateFiles(server, certificateId)
		expect((await fixture.getCertificate()).status).toBe("ready")
	})
})

describe("expireCertificateJobs", () => {
	it.each([
		[14, "preparing"],
		[15, "failed"],
	])("after %i minutes leaves an unfinished document %s", async (minuteCount, expectedStatus) => {
		const { getCertificate } = await createIssuedFixture()
		server.clock.advanceTime(minuteCount * MINUTE_MS)

		await expireCertificateJobs(server)

		expect((await getCertificate()).status).toBe(expectedStatus)
	})
})

describe("revokeCertificates", () => {
	it("deletes the family's notification", async () => {
		const { teacher, parent, certificateId } = await createIssuedFixture()
		await renderCertificateFiles(server, certificateId)

		await server.callFunction(teacher, "revokeCertificates", { certificateIds: [certificateId] })

		expect(await server.listNotifications(parent)).toEqual([])
	})

	it("deletes the document's files", async () => {
		const { teacher, certificateId } = await createIssuedFixture()
		const { en, ar } = await renderCertificateFiles(server, certificateId)

		await server.callFunction(teacher, "revokeCertificates", { certificateIds: [certificateId] })

		const [job] = await server.database.list({
			collection: certificateJobsCollection,
			where: [["obsoleteUrls", "array-contains", en.fileUrl]],
			limit: 1,
		})
		await runCertificateJob(server, job!)
		const urls = [en.fileUrl, en.previewUrl, ar.fileUrl, ar.previewUrl]
		expect(await Promise.all(urls.map(server.mediaStore.read))).toEqual([null, null, null, null])
	})

	it("lowers the child's count once when it is sent twice", async () => {
		const { teacher, child, certificateId } = await createIssuedFixture()
		await server.callFunction(teacher, "revokeCertificates", { certificateIds: [certificateId] })

		await server.callFunction(teacher, "revokeCertificates", { certificateIds: [certificateId] })

		expect((await server.database.get(certificateSummariesCollection, child.id)).counts.certificate).toBe(0)
	})

	it("keeps the rest of the batch", async () => {
		const fixture = await createCertificateFixture(server)
		const sibling = await createTestChild(server, fixture)
		await fixture.issueCertificates({ childIds: [fixture.child.id, sibling.id] })

		await server.callFunction(fixture.teacher, "revokeCertificates", {
			certificateIds: [fixture.certificateId],
		})

		expect(await server.listWhere(certificatesCollection, "batchId", fixture.batchId)).toMatchObject([
			{ childId: sibling.id },
		])
		expect((await server.database.get(certificateBatchesCollection, fixture.batchId)).certificateCount).toBe(
			1,
		)
	})
})

describe("deletion", () => {
	it("removes everything that is held about a deleted child", async () => {
		const { parent, child, school, certificateId } = await createIssuedFixture()
		await renderCertificateFiles(server, certificateId)

		await server.callFunction(parent, "removeChild", { childId: child.id })

		expect(await listStoredFiles(child)).toEqual([])
		expect(await server.listWhere(certificatesCollection, "childId", child.id)).toEqual([])
		expect(await server.listWhere(certificateSummariesCollection, "childId", child.id)).toEqual([])
		expect(await server.listWhere(certificateBatchesCollection, "schoolId", school.id)).toEqual([])
	})

	it("draws a deleted teacher's documents again over the school's name", async () => {
		const { teacher, certificateId, getCertificate } = await createIssuedFixture()
		await renderCertificateFiles(server, certificateId)

		await runLifecycleHooks("onUserDelete", server, teacher)

		expect(await getCertificate()).toMatchObject({
			issuerId: null,
			issuerName: { en: "Al Nakheel School" },
			status: "preparing",
			files: null,
		})
	})
})
