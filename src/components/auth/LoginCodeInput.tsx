import { LOGIN_CODE_LENGTH, normalizeDigits } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, TextInput, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { LoginCodeDigits } from "./LoginCodeDigits"

type Props = { code: string; hasError: boolean; onChange: (code: string) => void }

/** One transparent text input over the digit boxes, so that typing, deleting and pasting stay native. */
export function LoginCodeInput({ code, hasError, onChange }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<View>
			<LoginCodeDigits code={code} hasError={hasError} />
			<TextInput
				accessibilityLabel={t("auth.childSignIn.code")}
				autoFocus
				caretHidden
				keyboardType="number-pad"
				selectionColor={theme.colors.transparent}
				value={code}
				onChangeText={(text) =>
					onChange(normalizeDigits(text).replace(/\D/g, "").slice(0, LOGIN_CODE_LENGTH))
				}
				style={[StyleSheet.absoluteFill, styles.input]}
			/>
		</View>
	)
}

// iOS sends no touches to a view whose opacity is below 0.01.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: theme.colors.transparent } })
