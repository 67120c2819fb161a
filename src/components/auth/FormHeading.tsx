import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Layout"

type Props = { title: string; message: string; align?: "start" | "center" }

export function FormHeading({ title, message, align }: Props): ReactElement {
	return (
		<Column gap="xs" style={styles.heading}>
			<AppText role="heading" bold size="headline" align={align}>
				{title}
			</AppText>
			<AppText color="textSecondary" align={align}>
				{message}
			</AppText>
		</Column>
	)
}

const styles = StyleSheet.create({ heading: { marginBottom: theme.spacing.xs } })
