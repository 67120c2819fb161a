import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Row } from "./Layout"
import { Touchable } from "./Touchable"

type Props = { title: string; caption?: string; action?: { label: string; onPress: () => void } }

export function SectionHeader({ title, caption, action }: Props): ReactElement {
	return (
		<Row justify="space-between" style={styles.header}>
			<AppText role="heading" bold size="subtitle">
				{title}
			</AppText>
			{caption !== undefined && (
				<AppText size="small" color="textSecondary">
					{caption}
				</AppText>
			)}
			{action && (
				<Touchable onPress={action.onPress} style={styles.action}>
					<AppText bold size="small" color="pink" align="end">
						{action.label}
					</AppText>
				</Touchable>
			)}
		</Row>
	)
}

const styles = StyleSheet.create({
	header: {
		minHeight: theme.size.touchTarget,
		marginTop: -theme.spacing.xs,
		marginBottom: -theme.spacing.md,
	},
	action: { minWidth: theme.size.touchTarget, alignSelf: "stretch", justifyContent: "center" },
})
