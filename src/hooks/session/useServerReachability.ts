import { usersCollection } from "@najma/domain"
import { useEffect } from "react"
import { AppState } from "react-native"
import { useConnectivityStore } from "../../stores/connectivity"
import { useServices } from "../useServices"

const SERVER_TIMEOUT_MS = 6000

/** Calls `listener` when the network returns, and when the app enters the foreground with a network. */
function subscribeToResume(listener: () => void): () => void {
	const appStateSubscription = AppState.addEventListener("change", (appState) => {
		if (appState === "active" && useConnectivityStore.getState().isNetworkConnected) listener()
	})
	const unsubscribeFromNetwork = useConnectivityStore.subscribe((state, previousState) => {
		if (state.isNetworkConnected && !previousState.isNetworkConnected) listener()
	})
	return () => {
		appStateSubscription.remove()
		unsubscribeFromNetwork()
	}
}

/** Marks the server unreachable while the user's profile has gone unconfirmed for SERVER_TIMEOUT_MS. */
export function useServerReachability(userId: string): void {
	const { backend } = useServices()

	useEffect(() => {
		// Set for as long as the profile is unconfirmed.
		let timer: ReturnType<typeof setTimeout> | undefined

		function startTimeout(): void {
			timer ??= setTimeout(
				() => useConnectivityStore.setState({ isServerReachable: false }),
				SERVER_TIMEOUT_MS,
			)
		}
		function markReachable(): void {
			clearTimeout(timer)
			timer = undefined
			useConnectivityStore.setState({ isServerReachable: true })
		}

		startTimeout()
		const unsubscribeFromProfile = backend.subscribeToDocument(usersCollection, userId, {
			onData: (_user, isFromCache) => (isFromCache ? startTimeout() : markReachable()),
			onError: markReachable,
		})
		const unsubscribeFromResume = subscribeToResume(() => {
			if (timer !== undefined) backend.resetConnection().catch(console.warn)
		})
		return () => {
			unsubscribeFromResume()
			unsubscribeFromProfile()
			markReachable()
		}
	}, [backend, userId])
}
