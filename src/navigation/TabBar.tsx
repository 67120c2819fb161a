import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { type ReactElement, useContext } from "react"
import { StyleSheet, View } from "react-native"
import { TabButton } from "../components/ui/TabButton"
import { theme } from "../helpers/theme"
import { useLocale } from "../hooks/useLocale"
import type { TabRoute } from "./routeTable"

type Props = BottomTabBarProps & { tabRoutes: TabRoute[] }

export function TabBar({ tabRoutes, state, navigation, insets }: Props): ReactElement {
	const { t } = useLocale()
	const reportHeight = useContext(BottomTabBarHeightCallbackContext)
	return (
		<View
			role="tablist"
			onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
			style={[styles.bar, { paddingBottom: Math.max(insets.bottom, theme.spacing.sm) }]}
		>
			{tabRoutes.map(({ name, tab }) => (
				<TabButton
					key={name}
					label={t(tab.labelKey)}
					icon={tab.icon}
					useBadgeCount={tab.useBadgeCount}
					isSelected={state.routes[state.index]?.name === name}
					onPress={() => navigation.navigate(name, undefined, { merge: true })}
				/>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		backgroundColor: theme.colors.surface,
		paddingTop: theme.spacing.sm,
		paddingHorizontal: theme.spacing.sm,
		...theme.shadow.card,
	},
})
