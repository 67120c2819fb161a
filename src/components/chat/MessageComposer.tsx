import { MAX_MESSAGE_LENGTH, messageTextSchema } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { DiscardGuard } from "../form/DiscardGuard"
import { Field } from "../form/Field"
import { TextBox } from "../form/TextBox"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Layout"

export function MessageComposer({ onSend }: { onSend: (text: string) => Promise<void> }): ReactElement {
	const { t } = useLocale()
	const [draftText, setDraftText] = useState("")
	const hasText = draftText.trim() !== ""
	const isValid = messageTextSchema.safeParse(draftText).success
	const isTooLong = hasText && !isValid

	function sendDraft(): Promise<void> {
		setDraftText("")
		return onSend(messageTextSchema.parse(draftText))
	}

	return (
		<Field error={isTooLong ? `common.validation.tooLong:${MAX_MESSAGE_LENGTH}` : undefined}>
			<Row gap="sm" align="flex-end">
				<Column fill>
					<TextBox
						multiline
						accessibilityLabel={t("chat.thread.message")}
						placeholder={t("chat.thread.message")}
						hasError={isTooLong}
						value={draftText}
						onChangeText={setDraftText}
						boxStyle={styles.box}
						style={styles.input}
					/>
				</Column>
				<Column justify="center" style={styles.sendArea}>
					<IconButton
						icon="send"
						variant="primary"
						accessibilityLabel={t("chat.thread.send")}
						disabled={!isValid}
						onPress={sendDraft}
					/>
				</Column>
			</Row>
			<DiscardGuard hasUnsavedChanges={hasText} />
		</Field>
	)
}

const styles = StyleSheet.create({
	box: { borderRadius: theme.radius.card },
	input: { minHeight: theme.size.touchTarget, maxHeight: 132 },
	sendArea: { minHeight: theme.size.touchTarget + theme.spacing.xs },
})
