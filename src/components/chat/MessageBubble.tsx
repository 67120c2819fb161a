import type { MessageState } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { getErrorMessage } from "../../helpers/errorMessages"
import { type ColorName, theme } from "../../helpers/theme"
import type { ThreadMessage } from "../../hooks/chat/useThreadMessages"
import { useLocale } from "../../hooks/useLocale"
import { useOutbox } from "../../hooks/useOutbox"
import { AppText } from "../ui/AppText"
import { AutoDirectionText } from "../ui/AutoDirectionText"
import { Button } from "../ui/Button"
import { Column, Row } from "../ui/Layout"
import { MessageStateIcon } from "./MessageStateIcon"

type BubbleColors = { fill: string; text: ColorName; caption: ColorName }

const DELIVERED_COLORS: BubbleColors = {
	fill: theme.colors.primary,
	text: "textInverse",
	caption: "textInverse",
}
const BUBBLE_COLORS: Record<MessageState | "received", BubbleColors> = {
	received: { fill: theme.colors.surface, text: "text", caption: "textSecondary" },
	queued: { fill: theme.tones.pink.fill, text: "pink", caption: "pink" },
	failed: { fill: theme.tones.red.fill, text: "text", caption: "red" },
	sent: DELIVERED_COLORS,
	read: DELIVERED_COLORS,
}

// Separate fields, because each render of the list builds new message objects.
type Props = ThreadMessage & { timeText: string }

export const MessageBubble = memo(function MessageBubble({
	id,
	text,
	state,
	error,
	timeText,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const { retryItem, removeItem } = useOutbox()
	const colors = BUBBLE_COLORS[state ?? "received"]
	const isUnsent = state === "queued" || state === "failed"

	return (
		<Column gap="xs" align={state ? "flex-end" : "flex-start"}>
			<View
				accessible
				aria-label={[text, timeText, state && t(`chat.states.${state}`)]
					.filter(Boolean)
					.join(t("common.listSeparator"))}
				style={[styles.bubble, { backgroundColor: colors.fill }]}
			>
				<AutoDirectionText text={text} color={colors.text} />
				<Row gap="xs" justify="flex-end">
					<AppText size="caption" color={colors.caption}>
						{isUnsent ? t(`chat.states.${state}`) : timeText}
					</AppText>
					{state && <MessageStateIcon state={state} color={colors.caption} />}
				</Row>
			</View>
			{error && (
				<>
					<AppText role="alert" size="caption" color="red" align="end">
						{getErrorMessage(error, language)}
					</AppText>
					<Row gap="sm">
						<Button
							size="small"
							variant="dangerLink"
							label={t("common.delete")}
							onPress={() => removeItem(id)}
						/>
						<Button
							size="small"
							variant="surface"
							icon="refresh"
							label={t("common.retry")}
							onPress={() => retryItem(id)}
						/>
					</Row>
				</>
			)}
		</Column>
	)
})

const styles = StyleSheet.create({
	bubble: {
		maxWidth: "82%",
		paddingHorizontal: theme.spacing.lg,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.button,
	},
})
