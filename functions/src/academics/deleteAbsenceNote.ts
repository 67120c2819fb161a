import { absenceNotesCollection, AppError, canDeleteAbsenceNote, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { deleteRecordNotifications } from "../notifications/quotedRecords"

export async function deleteAbsenceNote(
	{ noteId }: HandlerInput<"deleteAbsenceNote">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const note = await getFamilyDocument(transaction, caller, absenceNotesCollection, noteId)
		if (!canDeleteAbsenceNote(caller, note)) {
			throw new AppError("owner-only", `userId=${caller.id} is not the author of noteId=${noteId}`)
		}
		transaction.delete(absenceNotesCollection, noteId)
	})
	await deleteRecordNotifications(database, { collection: absenceNotesCollection, id: noteId })
}
