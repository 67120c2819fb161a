import type { BillingOrder, PlusPlan } from "@najma/domain"

/** `priceText` is formatted by the store, in the currency of the user's store account. */
export type BillingProduct = { plan: PlusPlan; priceText: string; period: "month" | "year" }

export type BillingOrderStatus = "pending" | "approved" | "refused"

/** The app store's billing. Each method throws "billing-unavailable" where there is none. */
export type BillingGateway = {
	getProducts: () => Promise<BillingProduct[]>
	/** Shows the store's purchase sheet. Returns null when the user cancels. */
	purchase: (plan: PlusPlan) => Promise<BillingOrder | null>
	/** The store's view of an order's payment. Only the server's verification grants Najma Plus. */
	getStatus: (orderId: string) => Promise<BillingOrderStatus>
	/** Returns the store account's latest order, or null when it has none. */
	restorePurchase: () => Promise<BillingOrder | null>
	/** Opens the store's page for changing or cancelling the subscription. */
	openSubscriptionSettings: (order: BillingOrder) => Promise<void>
}

export type SubscriptionServices = { billingGateway: BillingGateway }
