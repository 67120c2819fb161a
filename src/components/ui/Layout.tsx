import type { ReactElement } from "react"
import { View, type ViewProps, type ViewStyle } from "react-native"
import { type Spacing, theme } from "../../helpers/theme"

type Props = ViewProps & {
	gap?: Spacing
	align?: ViewStyle["alignItems"]
	justify?: ViewStyle["justifyContent"]
	/** Takes the space that its siblings leave. */
	fill?: boolean
}

export function Column({ gap, align, justify, fill = false, style, ...viewProps }: Props): ReactElement {
	const layoutStyle: ViewStyle = {
		gap: gap && theme.spacing[gap],
		alignItems: align,
		justifyContent: justify,
		flex: fill ? 1 : undefined,
	}
	return <View {...viewProps} style={[layoutStyle, style]} />
}

export function Row({
	gap = "md",
	align = "center",
	wrap = false,
	style,
	...columnProps
}: Props & { wrap?: boolean }): ReactElement {
	return (
		<Column
			{...columnProps}
			gap={gap}
			align={align}
			style={[{ flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
		/>
	)
}
