import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { type ColorName, theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Column, Row } from "./Layout"
import { Touchable } from "./Touchable"

type Props = {
	title: string
	titleColor?: ColorName
	subtitle?: ReactNode
	leading?: ReactNode
	/** A value or status inside the pressable area. */
	trailing?: ReactNode
	/** A control beside the pressable area, so that a screen reader reaches each on its own. */
	action?: ReactNode
	onPress?: () => void
}

export function ListRow({
	title,
	titleColor,
	subtitle,
	leading,
	trailing,
	action,
	onPress,
}: Props): ReactElement {
	const content = (
		<>
			{leading}
			<Column fill align="flex-start">
				<AppText bold color={titleColor} numberOfLines={2} style={styles.text}>
					{title}
				</AppText>
				{typeof subtitle !== "string"
					? subtitle
					: subtitle !== "" && (
							<AppText size="small" color="textSecondary" numberOfLines={2} style={styles.text}>
								{subtitle}
							</AppText>
						)}
			</Column>
			{trailing}
			{onPress && !trailing && !action && <Icon name="chevron-forward" size={18} color="inputBorder" />}
		</>
	)

	return (
		<Row gap="sm">
			{onPress ? (
				<Touchable onPress={onPress} style={styles.content}>
					{content}
				</Touchable>
			) : (
				<View accessible style={styles.content}>
					{content}
				</View>
			)}
			{action}
		</Row>
	)
}

const styles = StyleSheet.create({
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing.md,
		minHeight: theme.size.button,
		paddingVertical: theme.spacing.md,
	},
	text: { alignSelf: "stretch" },
})
