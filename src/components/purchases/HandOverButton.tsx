import type { MealOrder, Purchase } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"

type Props = { order: Purchase | MealOrder; size?: "small" }

/** Hands over a paid purchase, or serves a meal. */
export function HandOverButton({ order, size }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const isPurchase = "channel" in order

	async function completeOrder(): Promise<void> {
		if (isPurchase) await callFunction("handOverPurchase", { purchaseId: order.id })
		else await callFunction("serveMealOrder", { mealOrderId: order.id })
		showSuccessToast(t(isPurchase ? "purchases.handOver.done" : "purchases.meals.served"))
	}

	return (
		// A recycled list row must not keep the previous order's progress.
		<Button
			key={order.id}
			label={t(isPurchase ? "purchases.handOver.action" : "purchases.meals.serve")}
			variant={size === "small" ? "secondary" : "primary"}
			size={size}
			requiresNetwork
			onPress={completeOrder}
		/>
	)
}
