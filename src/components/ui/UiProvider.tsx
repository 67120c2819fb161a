import { getLanguageDirection, translator } from "@najma/domain"
import { StatusBar } from "expo-status-bar"
import type { ReactElement, ReactNode } from "react"
import { I18nextProvider } from "react-i18next"
import { StyleSheet } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { PaperProvider } from "react-native-paper"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { useLanguage } from "../../hooks/useLocale"
import { ToastHost } from "./ToastHost"

/** Supplies translations, layout direction, safe areas, gestures, the keyboard and toasts. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
	const direction = getLanguageDirection(useLanguage())
	return (
		<GestureHandlerRootView testID="app-root" style={[styles.root, { direction }]}>
			<I18nextProvider i18n={translator}>
				<SafeAreaProvider initialMetrics={initialWindowMetrics}>
					<KeyboardProvider>
						<PaperProvider>{children}</PaperProvider>
						<ToastHost />
						<StatusBar style="dark" />
					</KeyboardProvider>
				</SafeAreaProvider>
			</I18nextProvider>
		</GestureHandlerRootView>
	)
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: theme.colors.background } })
