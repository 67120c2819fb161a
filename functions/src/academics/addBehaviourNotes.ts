import {
	type BehaviourNote,
	behaviourNotesCollection,
	getChildScope,
	getFirstName,
	getLocalDate,
	getRequestDocumentId,
	type HandlerInput,
	joinDetails,
	schoolsCollection,
	type Student,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import type { Transaction } from "../core/transaction"
import { notifyFamilyAdults, prefetchFamilies } from "../school/recipients"
import { getGradeStudent } from "./gradeStudents"

function notifyNote(transaction: Transaction, student: Student, note: BehaviourNote): Promise<void> {
	const { kind, presetId, text } = note
	return notifyFamilyAdults(transaction, student, {
		kind: kind === "positive" ? "behaviourPraised" : "behaviourConcernRaised",
		namedIds: [note.staffId],
		quotedRecord: { collection: behaviourNotesCollection, id: note.id },
		renderText: (t) => ({
			title: t(`academics.notifications.${kind}`, { name: getFirstName(student.name) }),
			body: joinDetails(presetId && t(`academics.presets.${presetId}`), text),
		}),
	})
}

export async function addBehaviourNotes(
	{ requestId, grade, childIds, familyIds, ...content }: HandlerInput<"addBehaviourNotes">,
	{ caller, database }: StaffContext,
): Promise<void> {
	requireGradeAccess(caller, grade)
	await database.runTransaction(async (transaction) => {
		async function addNote(childId: string): Promise<void> {
			const id = `${getRequestDocumentId(caller.id, requestId)}_${childId}`
			const [school, student, savedNote] = await Promise.all([
				transaction.get(schoolsCollection, caller.schoolId),
				getGradeStudent(transaction, caller, grade, childId),
				transaction.find(behaviourNotesCollection, id),
			])
			if (savedNote) return requireSameRequest(savedNote, content)

			const note: BehaviourNote = {
				...getChildScope(student),
				...content,
				id,
				date: getLocalDate(transaction.now, school.timeZone),
				staffId: caller.id,
				staffName: caller.name,
				createdAt: transaction.now.toISOString(),
			}
			transaction.set(behaviourNotesCollection, note)
			await notifyNote(transaction, student, note)
		}

		await Promise.all([prefetchFamilies(transaction, familyIds), ...childIds.map(addNote)])
	})
}
