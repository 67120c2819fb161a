import { type Permission, type User, usersCollection } from "../auth/user"
import type { Query } from "../common/collections"
import { MAX_CHILDREN_PER_CALL } from "../common/fields"
import { type Student, studentsCollection } from "./student"

export function queryGradeStudents(schoolId: string, grade: string): Query<Student> {
	return {
		collection: studentsCollection,
		where: [
			["schoolId", "==", schoolId],
			["grade", "==", grade],
		],
		orderBy: [["name", "asc"]],
		limit: MAX_CHILDREN_PER_CALL,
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
		limit: 300,
	}
}
