import { AppError } from "@najma/domain"
import { disableNetwork, enableNetwork } from "firebase/firestore"
import type { Backend, SnapshotObserver } from "../../src/services/backend"
import type { NetworkMonitor } from "../../src/services/services"
import type { EmulatorClient } from "../emulators/connectClient"
import { createEmitter } from "./createEmitter"
import { enlargeRows, extendNames } from "./largeFamily"

/** Makes each new read never answer, fail, or (for a query) return no rows. */
export type ReadFault = "loading" | "error" | "empty"

export type FakeNetwork = NetworkMonitor & {
	backend: Backend
	setConnected: (isConnected: boolean) => Promise<void>
	setReadFault: (fault: ReadFault | null) => void
	/** Makes later snapshots show six children and 40-character names. */
	simulateLargeFamily: () => void
}

// Read faults skip these, so that the app still reaches the screen under test.
const ACCOUNT_COLLECTIONS = ["users", "families", "children", "schools"]

/** Wraps a client's backend in a connection that can drop or fail. */
export function createFakeNetwork({ backend, firestore }: EmulatorClient): FakeNetwork {
	const connectionChanges = createEmitter<boolean>()
	let isConnected = true
	let readFault: ReadFault | null = null
	let isLargeFamily = false

	function simulateFault(observer: SnapshotObserver<never[]> | SnapshotObserver<null>): () => void {
		const fault = readFault
		const timer = setTimeout(() => {
			if (fault === "error") observer.onError(new AppError("unexpected", "simulated read failure"))
			if (fault === "empty") (observer as SnapshotObserver<never[]>).onData([], false)
		})
		return () => clearTimeout(timer)
	}

	return {
		backend: {
			...backend,
			subscribeToQuery: (query, observer) =>
				readFault && query.collection.name !== "children"
					? simulateFault(observer)
					: backend.subscribeToQuery(query, {
							...observer,
							onData: (rows, isFromCache) =>
								observer.onData(isLargeFamily ? enlargeRows(query.collection.name, rows) : rows, isFromCache),
						}),
			subscribeToDocument: (collection, id, observer) =>
				readFault && readFault !== "empty" && !ACCOUNT_COLLECTIONS.includes(collection.name)
					? simulateFault(observer)
					: backend.subscribeToDocument(collection, id, {
							...observer,
							onData: (row, isFromCache) =>
								observer.onData(isLargeFamily && row ? extendNames(collection.name, row) : row, isFromCache),
						}),
			async invokeCallable(callableName, data) {
				if (!isConnected)
					throw new AppError("network", `callable=${callableName}: the simulated network is down`)
				return backend.invokeCallable(callableName, data)
			},
		},
		subscribe(onChange) {
			onChange(isConnected)
			return connectionChanges.addListener(onChange)
		},
		async setConnected(nextIsConnected) {
			isConnected = nextIsConnected
			connectionChanges.emitValue(isConnected)
			await (isConnected ? enableNetwork(firestore) : disableNetwork(firestore))
		},
		setReadFault(fault) {
			readFault = fault
		},
		simulateLargeFamily() {
			isLargeFamily = true
		},
	}
}
