import type { Query } from "../common/collections"
import { type Notification, notificationsCollection } from "./notification"

export function queryNotifications(userId: string): Query<Notification> {
	return {
		collection: notificationsCollection,
		where: [["userId", "==", userId]],
		orderBy: [["createdAt", "desc"]],
		limit: 20,
	}
}
