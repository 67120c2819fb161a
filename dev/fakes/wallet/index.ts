import { formatMoney } from "@najma/domain"
import type { PaymentVerification } from "../../../functions/src/wallet/paymentVerifier"
import type { Backend } from "../../../src/services/backend"
import type { PaymentGateway } from "../../../src/services/wallet"
import { createFakePrompt, type FakePrompt, PAYMENT_OUTCOMES } from "./fakePrompt"

export type WalletFakes = { paymentGateway: PaymentGateway & { prompt: FakePrompt } }

export function createWalletFakes(backend: Backend): WalletFakes {
	const prompt = createFakePrompt()
	return {
		paymentGateway: {
			prompt,
			isAvailable: true,
			async openCheckout({ reference, amountMinor, currency }) {
				const text = { title: "Fake checkout page", detail: formatMoney(amountMinor, currency, "en") }
				const outcome = await prompt.requestChoice(text, PAYMENT_OUTCOMES)
				if (!outcome) return "dismissed"

				const result: PaymentVerification = outcome.isApproved
					? { status: "paid", amountMinor, currency }
					: { status: "refused" }
				await backend.invokeCallable("setFakePaymentResult", {
					key: reference,
					result,
					delayMs: outcome.delayMs,
				})
				return "submitted"
			},
		},
	}
}
