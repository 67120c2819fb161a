import { joinDetails, type MealOrder, type Purchase, summarizeOrderLines } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useOrderChild } from "../../hooks/purchases/useOrderChild"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"

type Props = { order: Purchase | MealOrder; size?: "small" }

/** Hands over a paid purchase, or serves a meal. */
export function HandOverButton({ order, size }: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const { data: child } = useOrderChild(order.childId)
	const isPurchase = "channel" in order
	const label = t(isPurchase ? "purchases.handOver.action" : "purchases.meals.serve")

	async function completeOrder(): Promise<void> {
		if (isPurchase) await callFunction("handOverPurchase", { purchaseId: order.id })
		else await callFunction("serveMealOrder", { mealOrderId: order.id })
		showSuccessToast(t(isPurchase ? "purchases.handOver.done" : "purchases.meals.served"))
	}

	return (
		// A recycled list row must not keep the previous order's progress.
		<Button
			key={order.id}
			label={label}
			accessibilityLabel={`${label}: ${joinDetails(summarizeOrderLines(order.items, language), child?.name ?? null)}`}
			variant={size === "small" ? "secondary" : "primary"}
			size={size}
			requiresNetwork
			onPress={completeOrder}
		/>
	)
}
