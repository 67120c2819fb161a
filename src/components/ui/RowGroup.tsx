import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Card } from "./Card"

type Props = {
	/** "muted" is for a white ground, such as a sheet. */
	variant?: "surface" | "muted"
	children: ReactNode
}

/** A card of rows with a divider between each two. */
export function RowGroup({ variant = "surface", children }: Props): ReactElement {
	return (
		<Card style={[styles.group, variant === "muted" && styles.muted]}>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((row, index) => (
					<Fragment key={row.key}>
						{index > 0 && <Divider />}
						{row}
					</Fragment>
				))}
		</Card>
	)
}

export function Divider(): ReactElement {
	return <View style={styles.divider} />
}

const styles = StyleSheet.create({
	group: { gap: 0, paddingVertical: theme.spacing.xs },
	muted: { backgroundColor: theme.colors.background, boxShadow: "none" },
	divider: { height: 1, backgroundColor: theme.colors.divider },
})
