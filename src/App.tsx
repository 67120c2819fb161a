// Hermes has no Intl.PluralRules, without which i18next picks wrong Arabic plurals.
import "intl-pluralrules"
import * as SplashScreen from "expo-splash-screen"
import { type ReactElement, useEffect } from "react"
import { I18nManager } from "react-native"
import { UiProvider } from "./components/ui/UiProvider"
import { useStartup } from "./hooks/session/useStartup"
import { ServicesContext } from "./hooks/useServices"
import { RootNavigator } from "./navigation/RootNavigator"
import type { Services } from "./services/services"

// A native direction change needs a restart, so it stays left to right and UiProvider sets the direction from state.
I18nManager.allowRTL(false)
I18nManager.forceRTL(false)

void SplashScreen.preventAutoHideAsync()

export function App({ services }: { services: Services }): ReactElement | null {
	const isReady = useStartup(services)

	useEffect(() => {
		if (isReady) SplashScreen.hide()
	}, [isReady])

	if (!isReady) return null
	return (
		<ServicesContext value={services}>
			<UiProvider>
				<RootNavigator />
			</UiProvider>
		</ServicesContext>
	)
}
