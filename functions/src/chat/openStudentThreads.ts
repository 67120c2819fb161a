import {
	AppError,
	familiesCollection,
	getAdultIds,
	getThreadId,
	type HandlerInput,
	inboxEntriesCollection,
	isTeacherOf,
	type OperationOutput,
	studentsCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { findOpenThread } from "./threadEntries"

/** Stores and returns the teacher's entry for each adult of a student. An adult sees none until a message is sent. */
export function openStudentThreads(
	{ childId }: HandlerInput<"openStudentThreads">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"openStudentThreads">> {
	return database.runTransaction(async (transaction) => {
		const student = await getSchoolDocument(transaction, caller, studentsCollection, childId)
		if (!isTeacherOf(caller, student)) {
			throw new AppError("chat-not-your-student", `userId=${caller.id} does not teach grade=${student.grade}`)
		}

		const family = await transaction.get(familiesCollection, student.familyId)
		const threads = await Promise.all(
			getAdultIds(family).map((adultId) =>
				findOpenThread(transaction, getThreadId({ childId, adultId, teacherId: caller.id })),
			),
		)
		const entries = threads.flatMap((thread) => thread?.teacherEntry ?? [])
		for (const entry of entries) transaction.set(inboxEntriesCollection, entry)
		return { entries }
	})
}
