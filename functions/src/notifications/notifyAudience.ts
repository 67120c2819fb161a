import {
	type Announcement,
	announcementsCollection,
	getChildScope,
	getMessagePreview,
	queryAudienceStudents,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import { listFamilyRecipients } from "../school/recipients"
import { type NotificationContent, notifyUsersOnce } from "./notifyUsers"

/** Notifies each adult in an announcement's audience once, however many of their children are in it. Safe to run again. */
export async function notifyAudience({ database }: ServerContext, announcement: Announcement): Promise<void> {
	const { id, schoolId, audience, title, body } = announcement
	const content: NotificationContent = {
		kind: "announcementPosted",
		quotedRecord: { collection: announcementsCollection, id },
		linkParams: { announcementId: id },
		renderText: () => ({ title, body: getMessagePreview(body) }),
	}

	for await (const students of database.listPages(queryAudienceStudents(schoolId, audience))) {
		await database.runTransaction(async (transaction) => {
			const [storedAnnouncement, families] = await Promise.all([
				transaction.find(announcementsCollection, id),
				listFamilyRecipients(transaction, students.map(getChildScope)),
			])
			// The trigger can run after the announcement is deleted.
			if (!storedAnnouncement) return
			await Promise.all(
				families.map(({ adultIds, childIds }) =>
					notifyUsersOnce(transaction, adultIds, { ...content, childId: childIds[0] }, id),
				),
			)
		})
	}
}
