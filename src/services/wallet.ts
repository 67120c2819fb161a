import type { CurrencyCode } from "@najma/domain"

/** `reference` is the top-up's id, by which the server later finds the payment at the provider. */
type CheckoutRequest = { reference: string; amountMinor: number; currency: CurrencyCode }

export type PaymentGateway = {
	isAvailable: boolean
	/** Shows the provider's checkout and resolves when it closes. Only the server learns whether money moved. */
	openCheckout: (request: CheckoutRequest) => Promise<"submitted" | "dismissed">
}

export type WalletServices = { paymentGateway: PaymentGateway }
