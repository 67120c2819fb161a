import {
	certificateBatchesCollection,
	certificatesCollection,
	certificateSummariesCollection,
	marksCollection,
	studentsCollection,
	type TableBody,
} from "@najma/domain"
import { runCertificateJob } from "../../../functions/src/certificates/runCertificateJob"
import { createTestChild, createTestFamily } from "../../support/builders"
import {
	createCertificateFixture,
	getRenderJob,
	renderCertificateFiles,
	SCIENCE_FAIR,
} from "../../support/certificates"
import { createTestServer, TEST_TODAY } from "../../support/server"

const server = createTestServer()
const CORRECTED_DRAFT = { ...SCIENCE_FAIR, title: { en: "Maths Fair", ar: "معرض الرياضيات" } }

function listFigures(figures: TableBody["totals"]) {
	return figures.map(({ label, value }) => `${label.en} ${value.en}`)
}

describe("issueCertificates", () => {
	it("copies the school's, child's and teacher's names", async () => {
		const { issueCertificates, getCertificate } = await createCertificateFixture(server)

		await issueCertificates()

		expect(await getCertificate()).toMatchObject({
			heading: { en: "Al Nakheel School", ar: "مدرسة النخيل" },
			childName: "Layla Haddad",
			issuerName: { en: "Huda Mansour" },
			issuerRole: { en: "Teacher, Grade 4B" },
			issuedDate: "2027-03-09",
			status: "preparing",
		})
	})

	it("makes one set when a request is sent twice at once", async () => {
		const { child, issueCertificates } = await createCertificateFixture(server)

		await Promise.all([issueCertificates(), issueCertificates()])

		expect(await server.listWhere(certificatesCollection, "childId", child.id)).toHaveLength(1)
		expect((await server.database.get(certificateSummariesCollection, child.id)).counts.certificate).toBe(1)
	})

	it("issues nothing when one child is at another school", async () => {
		const { child, issueCertificates } = await createCertificateFixture(server)
		const otherFamily = await createTestFamily(server)

		await expect(issueCertificates({ childIds: [child.id, otherFamily.child.id] })).rejects.toMatchObject({
			code: "not-found",
		})

		expect(await server.listWhere(certificatesCollection, "childId", child.id)).toEqual([])
	})

	it("refuses a 121-character title", async () => {
		const { issueCertificates } = await createCertificateFixture(server)

		await expect(issueCertificates({ title: { en: "x".repeat(121), ar: "" } })).rejects.toMatchObject({
			details: { field: "title.en", validationMessage: "common.validation.tooLong:120" },
		})
	})
})

describe("report cards", () => {
	it("lists the mean of each subject that has a mark", async () => {
		const { child, addMarks, issueReportCards, getCertificate } = await createCertificateFixture(server)
		await addMarks("maths", [[child, 100]])
		await addMarks("maths", [[child, 50]])

		await issueReportCards()

		expect(listFigures(((await getCertificate()).body as TableBody).rows)).toEqual(["Maths 75%"])
	})

	it("totals the term's attendance", async () => {
		const { teacher, child, addMarks, issueReportCards, getCertificate } =
			await createCertificateFixture(server)
		await addMarks("maths", [[child, 90]])
		await server.callFunction(teacher, "saveAttendance", {
			grade: "4B",
			date: TEST_TODAY,
			entries: [{ childId: child.id, status: "late" }],
		})

		await issueReportCards()

		expect(listFigures(((await getCertificate()).body as TableBody).totals)).toEqual([
			"Average 90%",
			"Present 0",
			"Late 1",
			"Absent 0",
			"Excused 0",
		])
	})

	it("names a student who has no marks", async () => {
		const { issueReportCards } = await createCertificateFixture(server)

		await expect(issueReportCards()).rejects.toMatchObject({
			code: "report-has-no-marks",
			details: { name: "Layla Haddad" },
		})
	})

	it("flags the marks that are missing before issue", async () => {
		const fixture = await createCertificateFixture(server)
		const sibling = await createTestChild(server, fixture, { name: "Omar Haddad" })
		await fixture.addMarks("maths", [
			[fixture.child, 90],
			[sibling, 80],
		])
		await fixture.addMarks("maths", [[fixture.child, 70]])

		const check = await server.callFunction(fixture.teacher, "checkReportCards", {
			grade: "4B",
			termId: "term2",
		})

		expect(check).toMatchObject({
			unmarkedSubjectIds: ["science"],
			students: [
				{ name: "Layla Haddad", incompleteSubjectIds: [] },
				{ name: "Omar Haddad", incompleteSubjectIds: ["maths"] },
			],
		})
	})

	it("draws the original name, marks and date after a rename and a changed mark", async () => {
		const { parent, child, certificateId, addMarks, issueReportCards } =
			await createCertificateFixture(server)
		await addMarks("maths", [[child, 90]])
		await issueReportCards()
		const originalFiles = await renderCertificateFiles(server, certificateId)
		const expectedPdf = await server.mediaStore.read(originalFiles.en.fileUrl)
		const [mark] = await server.listWhere(marksCollection, "childId", child.id)
		await server.updateDocument(marksCollection, mark!.id, { score: 10 })
		await server.callFunction(parent, "updateChild", { ...child, childId: child.id, name: "Leila Nasser" })
		await server.updateDocument(certificatesCollection, certificateId, { status: "failed" })
		await server.callFunction(parent, "retryCertificate", { certificateId })

		const files = await renderCertificateFiles(server, certificateId)

		expect((await server.mediaStore.read(files.en.fileUrl))?.equals(expectedPdf!)).toBe(true)
	})

	it("takes the latest marks in a correction", async () => {
		const { teacher, child, certificateId, addMarks, issueReportCards, getCertificate } =
			await createCertificateFixture(server)
		await addMarks("maths", [[child, 90]])
		await issueReportCards()
		await addMarks("science", [[child, 70]])

		await server.callFunction(teacher, "correctReportCard", { certificateId, revision: 1, comment: "" })

		expect(listFigures(((await getCertificate()).body as TableBody).rows)).toEqual([
			"Maths 90%",
			"Science 70%",
		])
	})
})

describe("correctCertificate", () => {
	it("supersedes the document with an unopened revision", async () => {
		const { teacher, parent, child, certificateId, issueCertificates, getCertificate } =
			await createCertificateFixture(server)
		await issueCertificates()
		await server.callFunction(parent, "markCertificateOpened", { certificateId, revision: 1 })
		await server.updateDocument(studentsCollection, child.id, { name: "Leila Haddad" })

		await server.callFunction(teacher, "correctCertificate", {
			...CORRECTED_DRAFT,
			certificateId,
			revision: 1,
		})

		expect(await getCertificate()).toMatchObject({
			revision: 2,
			title: { en: "Maths Fair" },
			childName: "Leila Haddad",
			openedByIds: [],
		})
	})

	it("refuses a correction of an earlier revision", async () => {
		const { teacher, certificateId, issueCertificates } = await createCertificateFixture(server)
		const input = { ...CORRECTED_DRAFT, certificateId, revision: 1 }
		await issueCertificates()
		await server.callFunction(teacher, "correctCertificate", input)

		await expect(server.callFunction(teacher, "correctCertificate", input)).rejects.toMatchObject({
			code: "certificate-superseded",
		})
	})

	it("gets no files from the job of the superseded revision", async () => {
		const { teacher, certificateId, issueCertificates, getCertificate } =
			await createCertificateFixture(server)
		await issueCertificates()
		const staleJob = await getRenderJob(server, certificateId)
		await server.callFunction(teacher, "correctCertificate", {
			...CORRECTED_DRAFT,
			certificateId,
			revision: 1,
		})

		await runCertificateJob(server, staleJob)

		expect(await getCertificate()).toMatchObject({ status: "preparing", files: null })
	})
})

describe("markCertificateOpened", () => {
	it.each([
		{ readers: ["parent", "guardian", "parent"] as const, expectedCount: 1 },
		{ readers: ["child"] as const, expectedCount: 0 },
	])("counts $expectedCount for the school after $readers", async ({ readers, expectedCount }) => {
		const fixture = await createCertificateFixture(server)
		const { certificateId, batchId } = fixture
		await fixture.issueCertificates()

		for (const reader of readers)
			await server.callFunction(fixture[reader], "markCertificateOpened", { certificateId, revision: 1 })

		expect((await server.database.get(certificateBatchesCollection, batchId)).openedCount).toBe(expectedCount)
	})
})
