import type { CurrencyCode } from "@najma/domain"

/** "notFound" means that the provider has no payment under the reference, as after an abandoned checkout. */
export type PaymentVerification =
	| { status: "paid"; amountMinor: number; currency: CurrencyCode }
	| { status: "pending" | "refused" | "notFound" | "unavailable" }

export type PaymentVerifier = { verifyPayment: (reference: string) => Promise<PaymentVerification> }

/** The verifier of a deployment that has no payment provider. */
export const unavailablePaymentVerifier: PaymentVerifier = {
	verifyPayment: () => Promise.resolve({ status: "unavailable" }),
}
