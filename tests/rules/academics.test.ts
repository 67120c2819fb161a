import {
	queryAssessmentMarks,
	queryAssessments,
	queryChildAbsenceNotes,
	queryChildAttendance,
	queryChildBehaviourNotes,
	queryChildSubjectMarks,
	queryChildTermMarks,
	queryGradeAbsenceNotes,
	queryGradeAttendance,
} from "@najma/domain"
import { CHILD_SCOPE, createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

const GRADE_STAFF = ["admin", "teacher"]
const RECORD_READERS = ["parent", "guardian", ...GRADE_STAFF]

beforeAll(() => rules.seedDocuments({ "students/child": CHILD_SCOPE }))

describe.each(["attendance", "absenceNotes", "behaviourNotes", "marks"])("%s", (collectionName) => {
	it("shows a record to the family's adults and the grade's staff", async () => {
		expect(await rules.listReaders(`${collectionName}/record`, CHILD_SCOPE)).toEqual(RECORD_READERS)
	})

	it("lets no client write", async () => {
		expect(await rules.listWriters(`${collectionName}/record`, CHILD_SCOPE)).toEqual([])
	})
})

describe("assessments", () => {
	const assessment = { schoolId: "school", grade: "4B" }

	it("shows an assessment to the grade's staff only", async () => {
		expect(await rules.listReaders("assessments/quiz", assessment)).toEqual(GRADE_STAFF)
	})

	it("lets no client write", async () => {
		expect(await rules.listWriters("assessments/quiz", assessment)).toEqual([])
	})
})

describe("a record from before a move", () => {
	const record = { ...CHILD_SCOPE, childId: "movedChild" }

	it("is shown to the teacher of the new grade", async () => {
		await rules.seedDocuments({ "students/movedChild": { schoolId: "school", grade: "5A" } })

		expect(await rules.listReaders("marks/earlier", record)).toEqual([...RECORD_READERS, "otherGradeTeacher"])
	})

	it("is hidden from the staff of the new school", async () => {
		await rules.seedDocuments({ "students/movedChild": { schoolId: "otherSchool", grade: "4B" } })

		expect(await rules.listReaders("marks/earlier", record)).toEqual(RECORD_READERS)
	})
})

describe("queries", () => {
	it.each([
		["attendance", queryChildAttendance(CHILD_SCOPE, "2027-03-01", "2027-03-31")],
		["absence notes", queryChildAbsenceNotes(CHILD_SCOPE)],
		["behaviour notes", queryChildBehaviourNotes(CHILD_SCOPE, null)],
		["term marks", queryChildTermMarks(CHILD_SCOPE, "term1")],
		["subject marks", queryChildSubjectMarks(CHILD_SCOPE, "maths", ["term1", "term2", "term3", "term4"])],
	])("list a child's %s for the family's adults and the grade's staff", async (_name, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(RECORD_READERS)
	})

	it.each([
		["attendance", queryGradeAttendance("school", "4B", "2027-03-09")],
		["absence notes", queryGradeAbsenceNotes("school", "4B", "2027-03-09")],
		["assessments", queryAssessments("school", "4B", "term1", "maths")],
		["marks", queryAssessmentMarks("school", "4B", "quiz")],
	])("list a grade's %s for its staff only", async (_name, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(GRADE_STAFF)
	})
})
