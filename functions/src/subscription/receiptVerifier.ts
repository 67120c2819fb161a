import type { PlusPlan } from "@najma/domain"

/** A valid receipt gives the store's current terms, so `expiresAt` moves with a renewal and may be in the past. */
export type ReceiptVerification =
	| { status: "valid"; providerOrderId: string; plan: PlusPlan; expiresAt: string; willRenew: boolean }
	| { status: "pending" | "refused" | "unavailable" }

export type ReceiptVerifier = { verifyReceipt: (receipt: string) => Promise<ReceiptVerification> }

/** The verifier of a deployment that has no store billing. */
export const unavailableReceiptVerifier: ReceiptVerifier = {
	verifyReceipt: () => Promise.resolve({ status: "unavailable" }),
}
