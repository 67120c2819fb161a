import { type HandlerInput, notificationsCollection, queryUnreadNotifications } from "@najma/domain"
import type { UserContext } from "../core/context"

const PAGE_SIZE = 400

export async function markAllNotificationsRead(
	_input: HandlerInput<"markAllNotificationsRead">,
	{ caller, database }: UserContext,
): Promise<void> {
	for await (const page of database.listPages({ ...queryUnreadNotifications(caller.id), limit: PAGE_SIZE })) {
		await database.runTransaction((transaction) => {
			for (const { id } of page)
				transaction.update(notificationsCollection, id, { readAt: transaction.now.toISOString() })
		})
	}
}
