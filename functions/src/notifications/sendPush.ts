import { type Notification, usersCollection } from "@najma/domain"
import type { ServerContext } from "../core/context"

/** Pushes a stored notification in its recipient's language. */
export async function sendPush(
	{ database, pushSender }: ServerContext,
	notification: Notification,
): Promise<void> {
	const recipient = await database.find(usersCollection, notification.userId)
	if (!recipient) return
	const { title, body, deepLink } = notification
	await pushSender.send(recipient.id, title[recipient.locale], body[recipient.locale], deepLink)
}
