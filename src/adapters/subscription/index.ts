import { AppError } from "@najma/domain"
import type { BillingGateway, SubscriptionServices } from "../../services/subscription"

function rejectRequest(): Promise<never> {
	return Promise.reject(new AppError("billing-unavailable", "no store billing is configured"))
}

/** The gateway of a release that has no store billing. */
const unavailableBillingGateway: BillingGateway = {
	getProducts: rejectRequest,
	purchase: rejectRequest,
	getStatus: rejectRequest,
	restorePurchase: rejectRequest,
	openSubscriptionSettings: rejectRequest,
}

export const subscriptionAdapters: SubscriptionServices = { billingGateway: unavailableBillingGateway }
