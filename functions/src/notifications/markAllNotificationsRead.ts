import { type HandlerInput, queryUnreadNotifications, WRITE_PAGE_SIZE } from "@najma/domain"
import type { UserContext } from "../core/context"

export function markAllNotificationsRead(
	_input: HandlerInput<"markAllNotificationsRead">,
	{ caller, clock, database }: UserContext,
): Promise<void> {
	const readAt = clock.getNow().toISOString()
	return database.updateMatches({ ...queryUnreadNotifications(caller.id), limit: WRITE_PAGE_SIZE }, () => ({
		readAt,
	}))
}
