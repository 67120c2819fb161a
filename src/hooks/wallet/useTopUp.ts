import { formatMoney, type ParentWallet } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import { useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../useCallFunction"
import { useLocale } from "../useLocale"
import { useServices } from "../useServices"
import { usePaymentPolling } from "./usePaymentPolling"

export type TopUpState =
	"idle" | "checkout" | "verifying" | "delayed" | "verified" | "refused" | "cancelled" | "interrupted"

type TopUpRequest = Pick<ParentWallet, "schoolId" | "currency"> & { amountMinor: number }

/** Takes a card top-up through the provider's checkout and the server's verification, then calls `onVerified`. */
export function useTopUp(onVerified: () => unknown): {
	state: TopUpState
	runTopUp: (request: TopUpRequest) => Promise<void>
} {
	const { t, language } = useLocale()
	const { paymentGateway } = useServices()
	const callFunction = useCallFunction()
	const pollPayment = usePaymentPolling()
	const [state, setState] = useState<TopUpState>("idle")

	async function collectPayment(
		topUpId: string,
		{ currency, amountMinor }: TopUpRequest,
	): Promise<TopUpState> {
		setState("checkout")
		const checkoutResult = await paymentGateway.openCheckout({ reference: topUpId, amountMinor, currency })

		setState("verifying")
		const finalStatus = await pollPayment(async () => {
			const { status } = await callFunction("confirmTopUp", { topUpId })
			if (status === "created") return checkoutResult === "dismissed" ? "cancelled" : null
			return status === "pending" ? null : status
		})
		return finalStatus ?? "delayed"
	}

	async function runTopUp(request: TopUpRequest): Promise<void> {
		const { schoolId, currency, amountMinor } = request
		// Each attempt has its own requestId. An unpaid top-up changes no balance and expires.
		const { topUpId } = await callFunction("startTopUp", { requestId: randomUUID(), schoolId, amountMinor })
		const finalState = await collectPayment(topUpId, request).catch((error: unknown): TopUpState => {
			console.warn(`topUpId=${topUpId}: the checkout failed`, error)
			return "interrupted"
		})
		setState(finalState)
		if (finalState !== "verified") return

		showSuccessToast(t("wallet.topUp.success", { amount: formatMoney(amountMinor, currency, language) }))
		await onVerified()
	}

	return { state, runTopUp }
}
