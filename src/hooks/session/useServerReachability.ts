import { usersCollection } from "@najma/domain"
import { useEffect } from "react"
import { useConnectivityStore } from "../../stores/connectivity"
import { useServices } from "../useServices"

const SERVER_TIMEOUT_MS = 6000

/** Marks the server unreachable while the user's profile has gone unconfirmed for SERVER_TIMEOUT_MS. */
export function useServerReachability(userId: string): void {
	const { backend } = useServices()

	useEffect(() => {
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
		const unsubscribe = backend.subscribeToDocument(usersCollection, userId, {
			onData: (_user, isFromCache) => (isFromCache ? startTimeout() : markReachable()),
			onError: markReachable,
		})
		return () => {
			unsubscribe()
			markReachable()
		}
	}, [backend, userId])
}
