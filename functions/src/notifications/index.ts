import { announcementsCollection, notificationsCollection } from "@najma/domain"
import { onDocumentCreated } from "firebase-functions/firestore"
import type { ServerArea } from "../core/area"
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
		sendPush: onDocumentCreated(`${notificationsCollection.name}/{notificationId}`, (event) =>
			sendPush(context, notificationsCollection.schema.parse(event.data?.data())),
		),
		notifyAnnouncementAudience: onDocumentCreated(
			{ document: `${announcementsCollection.name}/{announcementId}`, retry: true },
			(event) => notifyAudience(context, announcementsCollection.schema.parse(event.data?.data())),
		),
	}),
}
