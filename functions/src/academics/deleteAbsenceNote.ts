import { absenceNotesCollection, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument, requireFamilyOwner } from "../core/guards"

export async function deleteAbsenceNote(
	{ noteId }: HandlerInput<"deleteAbsenceNote">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const note = await getFamilyDocument(transaction, caller, absenceNotesCollection, noteId)
		if (note.authorId !== caller.id) requireFamilyOwner(caller)
		transaction.delete(absenceNotesCollection, noteId)
	})
}
