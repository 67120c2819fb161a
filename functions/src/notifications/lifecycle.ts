import {
	announcementsCollection,
	devicesCollection,
	notificationsCollection,
	queryNotificationsBefore,
	querySubjectNotifications,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"

/** Deletes a user's or child's feed and devices, and every notification that names them. */
async function deleteNotificationData({ database }: ServerContext, { id }: { id: string }): Promise<void> {
	await database.deleteWhere(notificationsCollection, "userId", id)
	await database.deleteWhere(devicesCollection, "userId", id)
	await database.deleteMatches(querySubjectNotifications(id))
}

export const notificationsLifecycle: LifecycleHooks = {
	// The feed quotes messages, marks and purchases, which a former member may no longer read.
	onMemberRemove: ({ database }, { member, removedAt }) =>
		database.deleteMatches(queryNotificationsBefore(member.id, removedAt)),
	onChildDelete: deleteNotificationData,
	async onUserDelete(context, user) {
		await deleteNotificationData(context, user)
		await context.database.updateWhere(announcementsCollection, "authorId", user.id, { authorName: null })
	},
}
