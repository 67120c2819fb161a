export type CardReader = {
	/** True when each read covers the app with a system sheet, so that only the user may start reading. */
	opensSystemSheet: boolean
	/**
	 * Waits for one card and returns its UID, or null when the user cancels, the system times out or `signal` aborts.
	 * `prompt` is the system sheet's text. Throws "nfc-unsupported", "nfc-disabled" or "nfc-read-failed".
	 */
	readCard: (prompt: string, signal: AbortSignal) => Promise<string | null>
}

export type PurchasesServices = { cardReader: CardReader }
