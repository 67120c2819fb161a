import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message"
import { theme } from "../../helpers/theme"
import type { ToastAction } from "../../helpers/toasts"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Card } from "./Card"
import { Column } from "./Layout"
import { IconTile, IllustrationTile } from "./Tile"

function hideToastAndRun(action: () => unknown): unknown {
	Toast.hide()
	return action()
}

function renderMessageToast({
	type,
	isVisible,
	text1,
	props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
	if (!text1) return null
	return (
		<Card aria-hidden={!isVisible} style={styles.toast}>
			{type === "error" ? (
				<IconTile name="alert-circle" tone="red" />
			) : (
				<IconTile name="checkmark-circle" tone="green" />
			)}
			<Column fill>
				<AppText bold size="small">
					{text1}
				</AppText>
			</Column>
			{action && (
				<Button
					label={action.label}
					variant="secondary"
					size="small"
					onPress={() => hideToastAndRun(action.onPress)}
				/>
			)}
		</Card>
	)
}

function renderNotificationToast({
	isVisible,
	text1,
	text2,
	props,
	onPress,
}: ToastConfigParams<{ illustration: IllustrationName }>): ReactElement {
	return (
		<Card aria-hidden={!isVisible} onPress={() => hideToastAndRun(onPress)} style={styles.toast}>
			<IllustrationTile name={props.illustration} size={44} />
			<Column fill>
				<AppText bold size="small" numberOfLines={2}>
					{text1}
				</AppText>
				<AppText size="small" color="textSecondary" numberOfLines={2}>
					{text2}
				</AppText>
			</Column>
		</Card>
	)
}

// A dismissed toast stays mounted off screen, so each renderer hides it from screen readers.
const toastConfig: ToastConfig = {
	success: renderMessageToast,
	error: renderMessageToast,
	notification: renderNotificationToast,
}

export function ToastHost(): ReactElement {
	return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + theme.spacing.sm} />
}

const styles = StyleSheet.create({
	toast: {
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: theme.spacing.lg,
		padding: theme.spacing.md,
		...theme.shadow.floating,
	},
})
