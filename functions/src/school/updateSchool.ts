import {
	AppError,
	childrenCollection,
	type HandlerInput,
	type Language,
	queryAnyAssessment,
	queryAnyChildInGrade,
	queryGradeTeachers,
	type School,
	schoolsCollection,
	usersCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import type { Transaction } from "../core/transaction"
import { runLifecycleHooks } from "../lifecycle"

function listRemovedItems<Item extends { id: string }>(items: Item[], nextItems: Item[]): Item[] {
	return items.filter((item) => !nextItems.some(({ id }) => id === item.id))
}

/** Removes an empty grade from its teachers and returns their ids. Throws "grade-in-use" otherwise. */
async function removeGrade(transaction: Transaction, schoolId: string, grade: string): Promise<string[]> {
	const [[child], teachers] = await Promise.all([
		transaction.list(queryAnyChildInGrade(schoolId, grade)),
		transaction.list(queryGradeTeachers(schoolId, grade)),
	])
	if (child) throw new AppError("grade-in-use", `grade=${grade} has childId=${child.id}`, { grade })

	for (const { id } of teachers) {
		// Unlike the listed profile, this read reflects the grades that this transaction has already removed.
		const { grades } = await transaction.get(usersCollection, id)
		transaction.update(usersCollection, id, { grades: grades.filter((name) => name !== grade) })
	}
	return teachers.map(({ id }) => id)
}

async function requireNoOrphanedMarks(
	transaction: Transaction,
	school: School,
	nextSchool: School,
	language: Language,
): Promise<void> {
	const removals = [
		...listRemovedItems(school.subjects, nextSchool.subjects).map((subject) => ({
			name: subject.name[language],
			query: queryAnyAssessment(school.id, subject.id, null),
		})),
		...listRemovedItems(school.terms, nextSchool.terms).map((term) => ({
			name: term.name[language],
			query: queryAnyAssessment(school.id, null, term.id),
		})),
	]
	for (const { name, query } of removals) {
		const [assessment] = await transaction.list(query)
		if (assessment) throw new AppError("has-marks", `assessmentId=${assessment.id} uses "${name}"`, { name })
	}
}

/** Replaces the given fields of the caller's school. */
export async function updateSchool(
	changes: HandlerInput<"updateSchool">,
	context: StaffContext,
): Promise<void> {
	const { caller, database } = context
	const changedTeacherIds = await database.runTransaction(async (transaction) => {
		const school = await transaction.get(schoolsCollection, caller.schoolId)
		const nextSchool = { ...school, ...changes }
		await requireNoOrphanedMarks(transaction, school, nextSchool, caller.locale)
		transaction.set(schoolsCollection, nextSchool)

		const teacherIds: string[] = []
		for (const grade of school.grades.filter((name) => !nextSchool.grades.includes(name))) {
			teacherIds.push(...(await removeGrade(transaction, school.id, grade)))
		}
		return new Set(teacherIds)
	})

	for (const teacherId of changedTeacherIds) {
		await runLifecycleHooks("onUserUpdate", context, await database.get(usersCollection, teacherId))
	}
	const { timeZone } = changes
	if (timeZone) await database.updateWhere(childrenCollection, "schoolId", caller.schoolId, { timeZone })
}
