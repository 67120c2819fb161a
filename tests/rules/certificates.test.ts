import { queryBatchCertificates, queryCertificateBatches, queryChildCertificates } from "@najma/domain"
import { CHILD_SCOPE, createRulesFixture } from "../support/rules"

const rules = createRulesFixture()
const FAMILY = ["parent", "guardian", "child"]
const GRADE_STAFF = ["admin", "teacher"]

describe("certificates", () => {
	it("shows a school's document to the family and the grade's staff", async () => {
		expect(await rules.listReaders("certificates/report", CHILD_SCOPE)).toEqual([...FAMILY, ...GRADE_STAFF])
	})

	it("shows a family's achievement to no staff member", async () => {
		expect(
			await rules.listReaders("certificates/achievement", { ...CHILD_SCOPE, schoolId: null, grade: null }),
		).toEqual(FAMILY)
	})

	it.each([null, "report"] as const)("lets the family list a child's documents of kind %s", async (kind) => {
		expect(await rules.listQueryReaders(queryChildCertificates("family", "child", kind))).toEqual(FAMILY)
	})

	it("lets the grade's staff list a batch's documents", async () => {
		expect(await rules.listQueryReaders(queryBatchCertificates("school", "4B", "batch"))).toEqual(GRADE_STAFF)
	})
})

describe("certificateSummaries", () => {
	it("shows a child's counts to the family", async () => {
		await rules.seedDocuments({ "children/child": { familyId: "family" } })

		expect(await rules.listReaders("certificateSummaries/child", CHILD_SCOPE)).toEqual(FAMILY)
	})
})

describe("certificateBatches", () => {
	it("shows a batch to the grade's staff", async () => {
		expect(await rules.listReaders("certificateBatches/batch", CHILD_SCOPE)).toEqual(GRADE_STAFF)
	})

	it("lets the grade's staff list its batches", async () => {
		expect(await rules.listQueryReaders(queryCertificateBatches("school", "4B", null))).toEqual(GRADE_STAFF)
	})
})

describe("certificateJobs", () => {
	it("shows a job to nobody", async () => {
		expect(await rules.listReaders("certificateJobs/job", CHILD_SCOPE)).toEqual([])
	})
})

it.each(["certificates", "certificateSummaries", "certificateBatches", "certificateJobs"])(
	"lets nobody write %s",
	async (collectionName) => {
		expect(await rules.listWriters(`${collectionName}/child`, CHILD_SCOPE)).toEqual([])
	},
)
