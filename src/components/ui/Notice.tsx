import { type ReactElement, type ReactNode, useEffect } from "react"
import { AccessibilityInfo, Platform, StyleSheet } from "react-native"
import { getErrorMessage } from "../../helpers/errorMessages"
import { theme, type Tone } from "../../helpers/theme"
import { useLanguage } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Column, Row } from "./Layout"

type Props = {
	message: string
	tone?: Tone
	icon?: IconName
	/** Actions, below the message. */
	children?: ReactNode
}

export function Notice({
	message,
	tone = "blue",
	icon = "information-circle",
	children,
}: Props): ReactElement {
	return (
		<Column gap="sm" style={[styles.notice, { backgroundColor: theme.tones[tone].fill }]}>
			<Row accessible role={tone === "red" ? "alert" : undefined} aria-live="polite" gap="sm">
				<Icon name={icon} size={20} color={tone} />
				<AppText size="small" color={tone}>
					{message}
				</AppText>
			</Row>
			{children}
		</Column>
	)
}

/** Shows a thrown value in the user's words, or nothing for null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
	const language = useLanguage()
	const message = error ? getErrorMessage(error, language) : null

	// iOS has no live regions.
	useEffect(() => {
		if (message && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message)
	}, [message])

	return message ? <Notice tone="red" icon="alert-circle" message={message} /> : null
}

const styles = StyleSheet.create({
	notice: {
		padding: theme.spacing.md,
		borderRadius: theme.radius.field,
		borderWidth: 1.5,
		borderColor: theme.colors.surface,
	},
})
