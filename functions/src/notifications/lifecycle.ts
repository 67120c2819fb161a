import { announcementsCollection, devicesCollection, notificationsCollection } from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"

/** Deletes a user's or child's feed and devices, and every notification that names them. */
async function deleteNotificationData({ database }: ServerContext, { id }: { id: string }): Promise<void> {
	await database.deleteWhere(notificationsCollection, "userId", id)
	await database.deleteWhere(devicesCollection, "userId", id)
	await database.deleteMatches({
		collection: notificationsCollection,
		where: [["subjectIds", "array-contains", id]],
		limit: 400,
	})
}

export const notificationsLifecycle: LifecycleHooks = {
	onChildDelete: deleteNotificationData,
	async onUserDelete(context, user) {
		await deleteNotificationData(context, user)
		await context.database.updateWhere(announcementsCollection, "authorId", user.id, { authorName: null })
	},
}
