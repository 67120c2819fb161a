import type { PAYMENT_OUTCOMES } from "../../dev/fakes/wallet/fakePrompt"
import { pressButton } from "./interactions"

/** Presses the app's button that opens the fake checkout page or store sheet, then chooses its outcome. */
export async function completeCheckout(buttonName: string, outcome: keyof typeof PAYMENT_OUTCOMES) {
	await pressButton(buttonName)
	await pressButton(outcome)
}
