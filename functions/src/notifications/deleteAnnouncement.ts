import { announcementsCollection, AppError, canPostToAudience, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { deleteRecordNotifications } from "./quotedRecords"

export async function deleteAnnouncement(
	{ announcementId }: HandlerInput<"deleteAnnouncement">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const { audience } = await getSchoolDocument(transaction, caller, announcementsCollection, announcementId)
		if (!canPostToAudience(caller, audience)) {
			throw new AppError("permission-denied", `userId=${caller.id} does not manage audience=${audience}`)
		}
		transaction.delete(announcementsCollection, announcementId)
	})
	await deleteRecordNotifications(database, { collection: announcementsCollection, id: announcementId })
}
