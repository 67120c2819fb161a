import { notificationsCollection } from "@najma/domain"
import { onDocumentCreated } from "firebase-functions/firestore"
import type { ServerArea } from "../core/area"
import { sendPush } from "./sendPush"

export const notificationsArea: ServerArea<"notifications"> = {
	handlers: {},
	createExtraFunctions: (context) => ({
		sendPush: onDocumentCreated(`${notificationsCollection.name}/{notificationId}`, (event) =>
			sendPush(context, notificationsCollection.schema.parse(event.data?.data())),
		),
	}),
}
