import { teacherDirectoriesCollection, type User } from "@najma/domain"
import type { Database } from "../core/database"

/** Lists `user` in their school's directory when they hold the teacher permission, and removes them otherwise. */
export async function updateTeacherDirectory(database: Database, user: User): Promise<void> {
	const { id, name, photoUrl, grades, schoolId } = user
	if (schoolId === null) return

	await database.runTransaction(async (transaction) => {
		const directory = await transaction.find(teacherDirectoriesCollection, schoolId)
		const teachers = directory?.teachers.filter((teacher) => teacher.id !== id) ?? []
		if (user.permissions.includes("teacher")) teachers.push({ id, name, photoUrl, grades })
		transaction.set(teacherDirectoriesCollection, { id: schoolId, teachers })
	})
}
