import type { CardReader } from "../../../src/services/purchases"

export type FakeCardReader = CardReader & {
	isReading: () => boolean
	/** Like a real tap, it does nothing unless a read is waiting. */
	tapCard: (cardNumber: string) => void
}

export function createFakeCardReader(): FakeCardReader {
	let pendingRead: { signal: AbortSignal; resolve: (cardNumber: string) => void } | null = null
	return {
		opensSystemSheet: false,
		readCard: (_prompt, signal) =>
			new Promise((resolve) => {
				pendingRead = { signal, resolve }
				signal.addEventListener("abort", () => resolve(null))
			}),
		isReading: () => pendingRead !== null && !pendingRead.signal.aborted,
		tapCard(cardNumber) {
			pendingRead?.resolve(cardNumber)
			pendingRead = null
		},
	}
}
