import { teacherDirectoriesCollection, type User, usersCollection } from "@najma/domain"
import type { Database } from "../core/database"

/** Lists the user in the directory of `schoolId` while their stored profile is a teacher's there, and removes them otherwise. */
export async function updateTeacherDirectory(
	database: Database,
	{ id, schoolId }: Pick<User, "id" | "schoolId">,
): Promise<void> {
	if (schoolId === null) return
	await database.runTransaction(async (transaction) => {
		const [directory, user] = await Promise.all([
			transaction.find(teacherDirectoriesCollection, schoolId),
			transaction.find(usersCollection, id),
		])
		const teachers = directory?.teachers.filter((teacher) => teacher.id !== id) ?? []
		if (user?.schoolId === schoolId && user.permissions.includes("teacher")) {
			teachers.push({ id, name: user.name, photoUrl: user.photoUrl, grades: user.grades })
		}
		transaction.set(teacherDirectoriesCollection, { id: schoolId, teachers })
	})
}
