import { announcementsCollection, notificationsCollection } from "@najma/domain"
import { onDocumentCreated } from "firebase-functions/firestore"
import type { ServerArea } from "../core/area"
import { createTriggerHandler } from "../core/createTriggerHandler"
import { deleteAnnouncement } from "./deleteAnnouncement"
import { getPushAvailability } from "./getPushAvailability"
import { markAllNotificationsRead } from "./markAllNotificationsRead"
import { notifyAudience } from "./notifyAudience"
import { postAnnouncement } from "./postAnnouncement"
import { registerDevice } from "./registerDevice"
import { sendPush } from "./sendPush"

export const notificationsArea: ServerArea<"notifications"> = {
	handlers: {
		deleteAnnouncement,
		getPushAvailability,
		markAllNotificationsRead,
		postAnnouncement,
		registerDevice,
	},
	createExtraFunctions: (context) => ({
		sendPush: onDocumentCreated(
			`${notificationsCollection.name}/{notificationId}`,
			createTriggerHandler(notificationsCollection, (notification) => sendPush(context, notification)),
		),
		notifyAnnouncementAudience: onDocumentCreated(
			{ document: `${announcementsCollection.name}/{announcementId}`, retry: true },
			createTriggerHandler(announcementsCollection, (announcement) => notifyAudience(context, announcement)),
		),
	}),
}
