import type { BillingOrder, PlusPlan } from "@najma/domain"
import { useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import type { BillingOrderStatus } from "../../services/subscription"
import { useCallFunction } from "../useCallFunction"
import { useLocale } from "../useLocale"
import { useServices } from "../useServices"
import { usePaymentPolling } from "../wallet/usePaymentPolling"

type CheckoutState =
	"idle" | "verifying" | "active" | "failed" | "expired" | "timedOut" | "cancelled" | "nothingToRestore"

export type Checkout = {
	state: CheckoutState
	/** The store's status of the order that is being verified. */
	orderStatus: BillingOrderStatus
	purchasePlan: (plan: PlusPlan) => Promise<void>
	restorePurchase: () => Promise<void>
}

/** Buys or restores Najma Plus, and stays in "verifying" until the server has decided or polling times out. */
export function useCheckout(): Checkout {
	const { t } = useLocale()
	const { billingGateway } = useServices()
	const callFunction = useCallFunction()
	const pollPayment = usePaymentPolling()
	const [state, setState] = useState<CheckoutState>("idle")
	const [orderStatus, setOrderStatus] = useState<BillingOrderStatus>("pending")

	async function getFinalState(order: BillingOrder): Promise<CheckoutState | null> {
		const [{ status }] = await Promise.all([
			callFunction("verifySubscription", order),
			billingGateway.getStatus(order.orderId).then(setOrderStatus),
		])
		return status === "pending" ? null : status
	}

	async function verifyOrder(order: BillingOrder): Promise<void> {
		setOrderStatus("pending")
		setState("verifying")
		const finalState = await pollPayment(() => getFinalState(order)).catch((error: unknown) => {
			setState("idle")
			throw error
		})
		setState(finalState ?? "timedOut")
		if (finalState === "active") showSuccessToast(t("subscription.notifications.subscriptionActivated.title"))
	}

	return {
		state,
		orderStatus,
		async purchasePlan(plan) {
			const order = await billingGateway.purchase(plan)
			return order ? verifyOrder(order) : setState("cancelled")
		},
		async restorePurchase() {
			const order = await billingGateway.restorePurchase()
			return order ? verifyOrder(order) : setState("nothingToRestore")
		},
	}
}
