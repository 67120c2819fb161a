import { useFonts } from "expo-font"
import { onAuthStateChanged } from "firebase/auth"
import { useEffect, useState } from "react"
import { Linking } from "react-native"
import { fontAssets } from "../../helpers/fonts"
import type { Services } from "../../services/services"
import { useConnectivityStore } from "../../stores/connectivity"
import { openDeepLink } from "../../stores/deepLink"
import { restoreLanguage } from "../../stores/locale"
import { resetSession, useSessionStore } from "../../stores/session"

/** Loads fonts and saved state, then follows the account, network and links. Returns true once the app can draw. */
export function useStartup({ auth, networkMonitor, pushGateway }: Services): boolean {
	const [areFontsLoaded, fontError] = useFonts(fontAssets)
	const [isStateRestored, setIsStateRestored] = useState(false)

	useEffect(() => {
		void Promise.all([restoreLanguage(), useSessionStore.persist.rehydrate()]).then(() =>
			setIsStateRestored(true),
		)
	}, [])

	useEffect(() => {
		if (!isStateRestored) return
		return onAuthStateChanged(auth, (authUser) => {
			const userId = authUser?.uid ?? null
			if (userId !== useSessionStore.getState().userId) resetSession(userId)
		})
	}, [auth, isStateRestored])

	useEffect(
		() =>
			networkMonitor.subscribe((isNetworkConnected) => useConnectivityStore.setState({ isNetworkConnected })),
		[networkMonitor],
	)

	useEffect(() => pushGateway.onOpen(openDeepLink), [pushGateway])

	useEffect(() => {
		void Linking.getInitialURL().then(openDeepLink)
		const subscription = Linking.addEventListener("url", ({ url }) => openDeepLink(url))
		return () => subscription.remove()
	}, [])

	return isStateRestored && (areFontsLoaded || fontError !== null)
}
