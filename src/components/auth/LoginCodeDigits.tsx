import { LOGIN_CODE_LENGTH } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"

type Props = { code: string; hasError?: boolean }

/** One box a digit, left to right in both languages. The first empty box is highlighted. */
export function LoginCodeDigits({ code, hasError = false }: Props): ReactElement {
	return (
		<Row aria-hidden gap="sm" style={{ direction: "ltr" }}>
			{Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
				<Column
					key={index}
					fill
					justify="center"
					style={[styles.box, index === code.length && styles.nextBox, hasError && styles.invalidBox]}
				>
					<AppText bold size="headline" align="center">
						{code[index]}
					</AppText>
				</Column>
			))}
		</Row>
	)
}

const styles = StyleSheet.create({
	box: {
		minHeight: 60,
		borderRadius: theme.radius.tile,
		borderWidth: 1,
		borderColor: theme.colors.inputBorder,
		backgroundColor: theme.colors.surface,
	},
	nextBox: { borderWidth: 2, borderColor: theme.colors.primary },
	invalidBox: { borderColor: theme.tones.red.text },
})
