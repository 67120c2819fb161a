import type { AppError } from "@najma/domain"
import type { SnapshotObserver } from "./backend"

export type Subscribe<Data> = (observer: SnapshotObserver<Data>) => () => void

// A Firestore listener does not recover from an error, so each failed one waits here for a retry.
const pendingRestarts = new Set<() => void>()

export function restartFailedSubscriptions(): void {
	const restarts = [...pendingRestarts]
	pendingRestarts.clear()
	for (const restartSubscription of restarts) restartSubscription()
}

type Callbacks<Data> = {
	onData: (data: Data) => void
	onError: (error: AppError) => void
	onRestart: () => void
}

/** Starts a restartable subscription and returns a function that ends it. */
export function startLiveSubscription<Data>(
	subscribe: Subscribe<Data>,
	{ onData, onError, onRestart }: Callbacks<Data>,
): () => void {
	function startListener(): () => void {
		let hasServerData = false
		return subscribe({
			onData(data, isFromCache) {
				// Until the server answers, a snapshot is empty or partial and must not replace saved rows.
				hasServerData ||= !isFromCache
				if (hasServerData) onData(data)
			},
			onError(error) {
				pendingRestarts.add(restartSubscription)
				onError(error)
			},
		})
	}

	function restartSubscription(): void {
		stopListener()
		onRestart()
		stopListener = startListener()
	}

	let stopListener = startListener()
	return () => {
		pendingRestarts.delete(restartSubscription)
		stopListener()
	}
}
