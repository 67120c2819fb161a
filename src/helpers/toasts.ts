import type { IllustrationName } from "@najma/domain"
import * as Haptics from "expo-haptics"
import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"

export type ToastAction = { label: string; onPress: () => unknown }

const SHORT_VISIBILITY_MS = 3000
const LONG_VISIBILITY_MS = 6000

/** Confirms an action with a toast and a haptic. `action` adds a button, such as Undo. */
export function showSuccessToast(message: string, action?: ToastAction): void {
	void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
	AccessibilityInfo.announceForAccessibility(message)
	Toast.show({
		type: "success",
		text1: message,
		props: { action },
		visibilityTime: action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
	})
}

export function showErrorToast(message: string): void {
	void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)
	AccessibilityInfo.announceForAccessibility(message)
	Toast.show({ type: "error", text1: message, props: {}, visibilityTime: LONG_VISIBILITY_MS })
}

export function showNotificationBanner(
	title: string,
	body: string,
	illustration: IllustrationName,
	onPress: () => void,
): void {
	AccessibilityInfo.announceForAccessibility(title)
	Toast.show({
		type: "notification",
		text1: title,
		text2: body,
		props: { illustration },
		onPress,
		visibilityTime: LONG_VISIBILITY_MS,
	})
}
