import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useOpenLegalDocument } from "../../hooks/auth/useOpenLegalDocument"
import { useAction } from "../../hooks/useAction"
import { useLocale } from "../../hooks/useLocale"
import { Field, type FieldBinding } from "../form/Field"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Layout"
import { Touchable } from "../ui/Touchable"

export function TermsAcceptanceField<Input extends FieldValues, Output>(
	binding: FieldBinding<Input, Output>,
): ReactElement {
	const { t } = useLocale()
	const { field, fieldState } = useController(binding)
	const { runAction: openLegalDocument } = useAction(useOpenLegalDocument())
	const isChecked: boolean = field.value

	return (
		<Field error={fieldState.error?.message}>
			<Row wrap gap="xs" style={styles.row}>
				<Touchable
					role="checkbox"
					aria-label={t("auth.signUp.acceptLabel")}
					aria-checked={isChecked}
					onPress={() => field.onChange(!isChecked)}
					style={styles.control}
				>
					<Icon
						name={isChecked ? "checkbox" : "square-outline"}
						size={26}
						color={isChecked ? "primary" : "inputBorder"}
					/>
					<AppText size="small">{t("auth.signUp.acceptPrefix")}</AppText>
				</Touchable>
				<Touchable role="link" onPress={() => openLegalDocument("terms")} style={styles.control}>
					<AppText bold size="small" color="pink">
						{t("auth.signUp.termsLink")}
					</AppText>
				</Touchable>
			</Row>
		</Field>
	)
}

const styles = StyleSheet.create({
	row: { rowGap: 0 },
	control: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.sm,
		minHeight: theme.size.touchTarget,
	},
})
