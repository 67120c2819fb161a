import {
	type Notification,
	notificationsCollection,
	queryNotifications,
	queryUnreadNotifications,
} from "@najma/domain"
import { useCallback } from "react"
import { openDeepLink } from "../../stores/deepLink"
import { useCurrentUser } from "../useCurrentUser"
import { type LiveResult, useLiveQuery } from "../useLiveQuery"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"
import { useServices } from "../useServices"

export function useNotificationFeed(): PagedResult<Notification> {
	return usePagedQuery(queryNotifications(useCurrentUser().id))
}

export function useUnreadNotifications(): LiveResult<Notification[]> {
	return useLiveQuery(queryUnreadNotifications(useCurrentUser().id))
}

export function useMarkNotificationRead(): (notification: Notification) => void {
	const { backend, clock } = useServices()
	return useCallback(
		({ id, readAt }) => {
			if (readAt !== null) return
			backend
				.updateDocument(notificationsCollection, id, { readAt: clock.getNow().toISOString() })
				.catch(console.warn)
		},
		[backend, clock],
	)
}

export function useOpenNotification(): (notification: Notification) => void {
	const markRead = useMarkNotificationRead()
	return useCallback(
		(notification) => {
			markRead(notification)
			openDeepLink(notification.deepLink)
		},
		[markRead],
	)
}
