import { AppError, behaviourNotesCollection, canDeleteBehaviourNote, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { deleteRecordNotifications } from "../notifications/quotedRecords"

export async function deleteBehaviourNote(
	{ noteId }: HandlerInput<"deleteBehaviourNote">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const note = await getSchoolDocument(transaction, caller, behaviourNotesCollection, noteId)
		if (!canDeleteBehaviourNote(caller, note)) {
			throw new AppError("permission-denied", `userId=${caller.id} is not the author of noteId=${noteId}`)
		}
		transaction.delete(behaviourNotesCollection, noteId)
	})
	await deleteRecordNotifications(database, { collection: behaviourNotesCollection, id: noteId })
}
