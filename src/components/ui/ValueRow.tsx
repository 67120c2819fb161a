import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Row } from "./Layout"

export function ValueRow({ label, value }: { label: string; value: string }): ReactElement {
	return (
		<Row accessible justify="space-between" style={styles.row}>
			<AppText size="small" color="textSecondary">
				{label}
			</AppText>
			<AppText bold align="end">
				{value}
			</AppText>
		</Row>
	)
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.spacing.md } })
