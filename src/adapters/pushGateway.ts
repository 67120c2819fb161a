import { translator } from "@najma/domain"
import * as Notifications from "expo-notifications"
import type { PushGateway, PushMessage } from "../services/pushGateway"

const ANDROID_CHANNEL_ID = "default"

function parsePushMessage({ request: { content } }: Notifications.Notification): PushMessage {
	return {
		title: content.title ?? "",
		body: content.body ?? "",
		deepLink: String(content.data?.deepLink ?? ""),
	}
}

// No notification handler is set, so the system shows nothing while the app is open; the app draws its own banner.
export const pushGateway: PushGateway = {
	async getPermission() {
		const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
		if (granted) return "granted"
		return canAskAgain ? "undetermined" : "denied"
	},
	async register() {
		// Android 13 shows its permission prompt only after a channel exists.
		await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
			name: translator.t("common.appName"),
			importance: Notifications.AndroidImportance.HIGH,
		})
		const { granted } = await Notifications.requestPermissionsAsync()
		return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : null
	},
	async unregister() {
		await Notifications.dismissAllNotificationsAsync()
		await Notifications.unregisterForNotificationsAsync()
	},
	onReceive(handler) {
		const subscription = Notifications.addNotificationReceivedListener((notification) =>
			handler(parsePushMessage(notification)),
		)
		return () => subscription.remove()
	},
	onOpen(handler) {
		function handleResponse(response: Notifications.NotificationResponse | null): void {
			if (!response) return
			Notifications.clearLastNotificationResponse()
			handler(parsePushMessage(response.notification).deepLink)
		}
		handleResponse(Notifications.getLastNotificationResponse())
		const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
		return () => subscription.remove()
	},
}
