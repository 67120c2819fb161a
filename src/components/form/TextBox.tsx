import { hasArabicLetters } from "@najma/domain"
import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, type ViewStyle } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"
import { Row } from "../ui/Layout"

const INPUT_KINDS = {
	text: {},
	name: { autoCapitalize: "words", autoCorrect: false },
	email: { keyboardType: "email-address", autoCapitalize: "none", autoComplete: "email", autoCorrect: false },
	phone: { keyboardType: "phone-pad", autoComplete: "tel" },
	password: { autoCapitalize: "none", autoComplete: "current-password", autoCorrect: false },
	integer: { keyboardType: "number-pad" },
	decimal: { keyboardType: "decimal-pad" },
	code: { autoCapitalize: "characters", autoCorrect: false },
	url: { keyboardType: "url", autoCapitalize: "none", autoCorrect: false },
} satisfies Record<string, TextInputProps>

export type TextBoxProps = TextInputProps & {
	/** Sets the keyboard. Every kind but "text" and "name" reads left to right in Arabic too. */
	kind?: keyof typeof INPUT_KINDS
	leading?: ReactNode
	trailing?: ReactNode
	hasError?: boolean
	boxStyle?: ViewStyle
	ref?: Ref<TextInput>
}

export function TextBox({
	kind = "text",
	leading,
	trailing,
	hasError,
	boxStyle,
	style,
	onFocus,
	onBlur,
	...inputProps
}: TextBoxProps & { accessibilityLabel: string }): ReactElement {
	const { t, language, direction } = useLocale()
	const [isFocused, setIsFocused] = useState(false)
	const [isPasswordVisible, setIsPasswordVisible] = useState(false)

	// The Arabic font draws a hidden password's bullets too small to count.
	const usesArabicFont =
		(language === "ar" && kind !== "password") || hasArabicLetters(inputProps.value ?? "")
	const textStyle: TextStyle = {
		fontFamily: usesArabicFont ? theme.fonts.arabic.regular : theme.fonts.latin.regular,
		// Unlike on Text, textAlign on TextInput is physical.
		textAlign: direction === "rtl" ? "right" : "left",
		writingDirection: kind === "text" || kind === "name" ? "auto" : "ltr",
	}

	return (
		<Row
			gap="sm"
			style={[
				styles.box,
				boxStyle,
				kind === "password" && styles.passwordBox,
				isFocused && styles.focused,
				hasError && styles.invalid,
			]}
		>
			{leading}
			<TextInput
				{...INPUT_KINDS[kind]}
				secureTextEntry={kind === "password" && !isPasswordVisible}
				placeholderTextColor={theme.colors.textSecondary}
				cursorColor={theme.colors.primary}
				maxFontSizeMultiplier={theme.maxFontScale}
				{...inputProps}
				onFocus={(event) => {
					setIsFocused(true)
					onFocus?.(event)
				}}
				onBlur={(event) => {
					setIsFocused(false)
					onBlur?.(event)
				}}
				style={[styles.input, inputProps.multiline && styles.multiline, textStyle, style]}
			/>
			{trailing}
			{kind === "password" && (
				<IconButton
					icon={isPasswordVisible ? "eye-off-outline" : "eye-outline"}
					variant="plain"
					accessibilityLabel={t(
						isPasswordVisible ? "common.field.hidePassword" : "common.field.showPassword",
					)}
					onPress={() => setIsPasswordVisible(!isPasswordVisible)}
				/>
			)}
		</Row>
	)
}

const styles = StyleSheet.create({
	box: {
		paddingHorizontal: theme.spacing.lg,
		borderRadius: theme.radius.field,
		borderWidth: 1,
		borderColor: theme.colors.inputBorder,
		backgroundColor: theme.colors.surface,
	},
	passwordBox: { paddingEnd: theme.spacing.xs },
	focused: { borderColor: theme.tones.blue.text },
	invalid: { borderColor: theme.tones.red.text },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: theme.size.button - 2,
		padding: 0,
		fontSize: theme.fontSize.body,
		color: theme.colors.text,
	},
	multiline: { minHeight: 96, paddingVertical: theme.spacing.md, textAlignVertical: "top" },
})
