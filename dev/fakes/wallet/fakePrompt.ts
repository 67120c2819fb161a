import { MINUTE_MS } from "@najma/domain"
import { createStore, type StoreApi } from "zustand"

type PromptText = { title: string; detail: string }
type OpenPrompt = PromptText & { controls: { label: string; onPress: () => void }[] }

/** A provider's page, reduced to a question that `CheckoutOverlays` shows. */
export type FakePrompt = {
	store: StoreApi<{ openPrompt: OpenPrompt | null }>
	/** Resolves with the value of the label that the developer presses. */
	requestChoice: <Value>(text: PromptText, valuesByLabel: Record<string, Value>) => Promise<Value>
}

export const PAYMENT_OUTCOMES = {
	"Approve payment": { isApproved: true, delayMs: 0 },
	"Delay verification by 15 seconds": { isApproved: true, delayMs: 15_000 },
	"Delay verification by 6 minutes": { isApproved: true, delayMs: 6 * MINUTE_MS },
	"Refuse payment": { isApproved: false, delayMs: 0 },
	"Cancel payment": null,
}

export function createFakePrompt(): FakePrompt {
	const store: FakePrompt["store"] = createStore(() => ({ openPrompt: null }))
	return {
		store,
		requestChoice: (text, valuesByLabel) =>
			new Promise((resolve) => {
				const controls = Object.entries(valuesByLabel).map(([label, value]) => ({
					label,
					onPress(): void {
						store.setState({ openPrompt: null })
						resolve(value)
					},
				}))
				store.setState({ openPrompt: { ...text, controls } })
			}),
	}
}
