import { type Permission, type User, usersCollection } from "../auth/user"
import { LIST_PAGE_SIZE, type Query } from "../common/collections"
import { type Child, childrenCollection } from "../family/child"
import { type Enrollment, enrollmentsCollection } from "./enrollment"
import { joinCodesCollection, type SchoolJoinCode } from "./joinCode"
import { MAX_STAFF_PER_SCHOOL } from "./staff"
import { MAX_STUDENTS_PER_GRADE, type Student, studentsCollection } from "./student"

export function queryGradeStudents(schoolId: string, grade: string): Query<Student> {
	return {
		collection: studentsCollection,
		where: [
			["schoolId", "==", schoolId],
			["grade", "==", grade],
		],
		orderBy: [["name", "asc"]],
		limit: MAX_STUDENTS_PER_GRADE,
	}
}

export function queryStudentsByName(schoolId: string, prefix: string | null): Query<Student> {
	return {
		collection: studentsCollection,
		where: [["schoolId", "==", schoolId]],
		optionalWhere: [["searchPrefixes", "array-contains", prefix]],
		orderBy: [["name", "asc"]],
		limit: 30,
	}
}

export function queryStaffWithPermission(schoolId: string, permission: Permission): Query<User> {
	return {
		collection: usersCollection,
		where: [
			["schoolId", "==", schoolId],
			["permissions", "array-contains", permission],
		],
		limit: MAX_STAFF_PER_SCHOOL,
	}
}

export function queryGradeTeachers(schoolId: string, grade: string): Query<User> {
	return {
		collection: usersCollection,
		where: [
			["schoolId", "==", schoolId],
			["grades", "array-contains", grade],
		],
		limit: MAX_STAFF_PER_SCHOOL,
	}
}

export function querySchoolStaff(schoolId: string): Query<User> {
	return {
		collection: usersCollection,
		where: [["schoolId", "==", schoolId]],
		orderBy: [["name", "asc"]],
		limit: MAX_STAFF_PER_SCHOOL,
	}
}

export function queryPendingStaff(schoolId: string): Query<User> {
	return {
		collection: usersCollection,
		where: [
			["schoolId", "==", schoolId],
			["permissions", "==", []],
		],
		limit: MAX_STAFF_PER_SCHOOL,
	}
}

/** An administrator passes null as `grades`, for the whole school. */
export function queryPendingEnrollments(schoolId: string, grades: string[] | null): Query<Enrollment> {
	return {
		collection: enrollmentsCollection,
		where: [
			["schoolId", "==", schoolId],
			["status", "==", "pending"],
		],
		optionalWhere: [["grade", "in", grades]],
		orderBy: [["requestedAt", "asc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryEnrolledChildrenBornOn(schoolId: string, birthDate: string): Query<Child> {
	return {
		collection: childrenCollection,
		where: [
			["schoolId", "==", schoolId],
			["birthDate", "==", birthDate],
			["enrollmentStatus", "==", "confirmed"],
		],
		limit: 500,
	}
}

/** Finds one child who is in a grade or has asked to be. */
export function queryAnyChildInGrade(schoolId: string, grade: string): Query<Child> {
	return {
		collection: childrenCollection,
		where: [
			["schoolId", "==", schoolId],
			["grade", "==", grade],
			["enrollmentStatus", "in", ["pending", "confirmed"]],
		],
		limit: 1,
	}
}

export function queryJoinCode(code: string): Query<SchoolJoinCode> {
	return { collection: joinCodesCollection, where: [["code", "==", code]], limit: 1 }
}
