import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { type ReactElement, type ReactNode, useContext, useState } from "react"
import { StyleSheet, View } from "react-native"
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { OfflineBanner } from "./OfflineBanner"
import { ScreenHeader } from "./ScreenHeader"

export type ScreenProps = {
	/** A string, or custom header content. */
	title?: ReactNode
	headerActions?: ReactNode
	/** Stays at the bottom, above the keyboard. It holds the primary action. */
	footer?: ReactNode
	/** Pass false when the content is a list that scrolls itself. It then has no gutter. */
	isScrollable?: boolean
	/** Says what being offline means on this screen. */
	offlineMessage?: string
	children: ReactNode
}

/** The frame of every screen: safe areas, header, Offline banner, scrolling and keyboard avoidance. */
export function Screen({
	title,
	headerActions,
	footer,
	isScrollable = true,
	offlineMessage,
	children,
}: ScreenProps): ReactElement {
	const insets = useSafeAreaInsets()
	const tabBarHeight = useContext(BottomTabBarHeightContext)
	const [footerHeight, setFooterHeight] = useState(0)
	// On a tab, the tab bar covers the bottom inset.
	const bottomInset = tabBarHeight === undefined ? insets.bottom : 0

	const footerView = (
		<View
			onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
			style={Boolean(footer) && styles.footer}
		>
			{footer}
		</View>
	)

	return (
		<View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
			<ScreenHeader title={title} actions={headerActions} />
			<OfflineBanner message={offlineMessage} />
			{isScrollable ? (
				<>
					<KeyboardAwareScrollView
						bottomOffset={footerHeight + theme.spacing.xxl}
						keyboardShouldPersistTaps="handled"
						showsVerticalScrollIndicator={false}
						style={styles.fill}
						contentContainerStyle={styles.content}
					>
						{children}
					</KeyboardAwareScrollView>
					<KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
						{footerView}
					</KeyboardStickyView>
				</>
			) : (
				<KeyboardAvoidingView behavior="padding" style={styles.fill}>
					<View style={styles.fill}>{children}</View>
					{footerView}
				</KeyboardAvoidingView>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: theme.colors.background },
	fill: { flex: 1 },
	content: {
		flexGrow: 1,
		gap: theme.spacing.md,
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.xs,
		paddingBottom: theme.spacing.xl,
	},
	footer: {
		gap: theme.spacing.sm,
		paddingHorizontal: theme.spacing.lg,
		paddingTop: theme.spacing.sm,
		paddingBottom: theme.spacing.md,
		backgroundColor: theme.colors.background,
	},
})
