import { randomUUID } from "node:crypto"
import {
	buildStudent,
	type Child,
	joinCodesCollection,
	type StaffUser,
	studentsCollection,
} from "@najma/domain"
import { requestEnrollment } from "../../functions/src/school/enrollment"
import { createTestFamily, createTestStaff } from "./builders"
import type { TestServer } from "./server"

/** Creates the test family with its school's administrator and the teacher of grade 4B. */
export async function createTestClass(server: TestServer, childFields: Partial<Child> = {}) {
	const testFamily = await createTestFamily(server, { child: childFields })
	const [admin, teacher] = await Promise.all([
		createTestStaff(server, testFamily.school, ["admin"], { name: "Faisal Al Otaibi" }),
		createTestStaff(server, testFamily.school, ["teacher"]),
	])
	return { ...testFamily, admin, teacher }
}

export type TestClass = Awaited<ReturnType<typeof createTestClass>>

/** Like `createTestClass`, with the child's request for grade 4B still pending. */
export async function createPendingEnrollment(server: TestServer) {
	const fixture = await createTestClass(server, { enrollmentStatus: "pending" })
	await server.database.runTransaction((transaction) =>
		requestEnrollment(transaction, fixture.child.id, fixture.school, "4B"),
	)
	return fixture
}

/** Adds roster entries named "Student 01" and so on. They share the family of `child` and have no child document. */
export async function addTestStudents(server: TestServer, child: Child, studentCount: number, grade = "4B") {
	const students = Array.from({ length: studentCount }, (_, index) =>
		buildStudent({
			...child,
			id: randomUUID(),
			grade,
			name: `Student ${String(index + 1).padStart(2, "0")}`,
		}),
	)
	await server.setDocuments(studentsCollection, students)
	return students
}

export async function issueTestJoinCode(server: TestServer, admin: StaffUser) {
	await server.callFunction(admin, "replaceJoinCode", {})
	return (await server.database.get(joinCodesCollection, admin.schoolId)).code
}

/** Returns the input that creates a maths quiz out of 10 for grade 4B, with one score. */
export function buildQuizInput(childId: string, score: number | null) {
	return {
		requestId: "quiz",
		assessmentId: null,
		grade: "4B",
		subjectId: "maths",
		termId: "term2",
		title: "Quiz 1",
		maxScore: 10,
		scores: [{ childId, score }],
	}
}
