import {
	joinCodesCollection,
	MAX_GRADES_PER_TEACHER,
	queryGradeStudents,
	queryPendingEnrollments,
	queryPendingStaff,
	querySchoolStaff,
	queryStudentsByName,
	schoolsCollection,
} from "@najma/domain"
import { doc, getDoc, updateDoc } from "firebase/firestore"
import { CHILD_SCOPE, createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

const APPROVED_STAFF = ["admin", "teacher", "otherGradeTeacher", "clerk", "librarian", "officer"]

describe("schools", () => {
	it("shows a school to every account with current claims", async () => {
		expect(await rules.listReaders("schools/school", { id: "school" })).toEqual([
			...["parent", "guardian", "child", "sibling", "otherParent", "unenrolledParent"],
			...[...APPROVED_STAFF, "pendingStaff", "otherSchoolStaff"],
		])
	})

	it("lets nobody list schools", async () => {
		expect(await rules.listQueryReaders({ collection: schoolsCollection, where: [], limit: 1 })).toEqual([])
	})
})

describe("joinCodes", () => {
	it("shows the code to the school's administrators and teachers", async () => {
		expect(await rules.listReaders("joinCodes/school", { code: "ABCD2345" })).toEqual([
			"admin",
			"teacher",
			"otherGradeTeacher",
		])
	})

	it("lets nobody list codes", async () => {
		expect(await rules.listQueryReaders({ collection: joinCodesCollection, where: [], limit: 1 })).toEqual([])
	})
})

describe("students", () => {
	it("shows a student to approved staff only, never to pending staff", async () => {
		expect(await rules.listReaders("students/child", CHILD_SCOPE)).toEqual(APPROVED_STAFF)
	})

	it.each([
		["a roster", queryGradeStudents("school", "4B")],
		["a name search", queryStudentsByName("school", "lay")],
	])("allows %s to approved staff only", async (_name, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(APPROVED_STAFF)
	})
})

describe("enrollments", () => {
	it("shows a request to the family's adults and those who decide it", async () => {
		expect(await rules.listReaders("enrollments/child", CHILD_SCOPE)).toEqual([
			"parent",
			"guardian",
			"admin",
			"teacher",
		])
	})

	it("lists the whole school's requests for an administrator only", async () => {
		expect(await rules.listQueryReaders(queryPendingEnrollments("school", null))).toEqual(["admin"])
	})

	it("lists requests for a teacher of the maximum number of grades", async () => {
		const grades = ["4B", ...Array.from({ length: MAX_GRADES_PER_TEACHER - 1 }, (_, index) => `G${index}`)]
		await rules.seedDocuments({
			"users/teacher": {
				role: "staff",
				familyId: null,
				schoolId: "school",
				permissions: ["teacher"],
				grades,
			},
		})

		expect(await rules.listQueryReaders(queryPendingEnrollments("school", grades))).toEqual([
			"admin",
			"teacher",
		])
	})
})

describe("staff profiles", () => {
	it("shows a request to the requester and an administrator", async () => {
		const readers = await rules.listAllowedActors((firestore) => getDoc(doc(firestore, "users/pendingStaff")))

		expect(readers).toEqual(["admin", "pendingStaff"])
	})

	it.each([
		["all staff", querySchoolStaff("school")],
		["pending staff", queryPendingStaff("school")],
	])("lists %s for an administrator only", async (_name, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(["admin"])
	})

	it("lets no client grant a permission", async () => {
		const writers = await rules.listAllowedActors((firestore) =>
			updateDoc(doc(firestore, "users/pendingStaff"), { permissions: ["teacher"] }),
		)

		expect(writers).toEqual([])
	})
})

it.each(["schools/school", "joinCodes/school", "students/child", "enrollments/child"])(
	"lets no client write %s",
	async (path) => {
		expect(await rules.listWriters(path, CHILD_SCOPE)).toEqual([])
	},
)
