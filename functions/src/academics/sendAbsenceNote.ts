import {
	absenceNotesCollection,
	AppError,
	describeAbsence,
	formatDateRange,
	getChildScope,
	getRequestDocumentId,
	type HandlerInput,
	joinDetails,
	listDatesInRange,
	queryOverlappingAbsenceNote,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, requireConfirmedEnrollment } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { notifyUsers } from "../notifications/notifyUsers"
import { listGradeStaffIds } from "../school/recipients"

export async function sendAbsenceNote(
	{ requestId, childId, ...content }: HandlerInput<"sendAbsenceNote">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	const id = getRequestDocumentId(caller.id, requestId)
	const dates = listDatesInRange(content)

	await database.runTransaction(async (transaction) => {
		const [child, savedNote] = await Promise.all([
			getFamilyChild(transaction, caller, childId),
			transaction.find(absenceNotesCollection, id),
		])
		if (savedNote) return requireSameRequest(savedNote, { ...content, childId })
		requireConfirmedEnrollment(child)

		const scope = getChildScope(child)
		const [[overlappingNote], { teacherIds, adminIds }] = await Promise.all([
			transaction.list(queryOverlappingAbsenceNote(scope, dates)),
			listGradeStaffIds(database, scope),
		])
		if (overlappingNote) {
			throw new AppError("absence-note-exists", `noteId=${overlappingNote.id} covers one of the dates`)
		}

		const createdAt = transaction.now.toISOString()
		transaction.set(absenceNotesCollection, {
			...scope,
			...content,
			id,
			dates,
			authorId: caller.id,
			createdAt,
		})
		notifyUsers(transaction, teacherIds.length > 0 ? teacherIds : adminIds, {
			kind: "absenceNoteSent",
			namedIds: [childId, caller.id],
			quotedRecord: { collection: absenceNotesCollection, id },
			linkParams: { grade: child.grade, date: content.startDate },
			renderText: (t, language) => ({
				title: t("academics.notifications.absenceNote", { name: child.name }),
				body: joinDetails(formatDateRange(content, language), describeAbsence(content, t)),
			}),
		})
	})
}
