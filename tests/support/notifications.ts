import { randomUUID } from "node:crypto"
import { type Notification, notificationsCollection } from "@najma/domain"
import type { TestServer } from "./server"

export async function createTestNotification(
	server: TestServer,
	recipient: { id: string },
	fields: Partial<Notification> = {},
) {
	const notification: Notification = {
		id: randomUUID(),
		userId: recipient.id,
		kind: "announcementPosted",
		title: { en: "Museum trip", ar: "رحلة المتحف" },
		body: { en: "Bring a hat.", ar: "لا تنسوا القبعة." },
		illustration: "megaphone",
		deepLink: "najma://announcements",
		subjectIds: [],
		createdAt: server.clock.getNow().toISOString(),
		readAt: null,
		...fields,
	}
	await server.setDocuments(notificationsCollection, [notification])
	return notification
}
