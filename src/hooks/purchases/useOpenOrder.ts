import type { MealOrder, Purchase } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"

export function useOpenOrder(): (order: Purchase | MealOrder) => void {
	const navigation = useNavigation()
	return (order) =>
		"channel" in order
			? navigation.navigate("PurchaseDetail", { purchaseId: order.id })
			: navigation.navigate("MealOrderDetail", { mealOrderId: order.id })
}
