import {
	type CatalogueItem,
	type Child,
	formatDate,
	getMenuItems,
	getOrderableMealDates,
} from "@najma/domain"
import { useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../useCallFunction"
import { useLocale } from "../useLocale"
import { useNow, useToday } from "../useNow"
import { useFundedAction } from "../wallet/useFundedAction"
import { type Cart, useCart } from "./useCart"
import type { Catalogue } from "./useCatalogue"

export type LunchOrder = {
	dates: string[]
	date: string
	selectDate: (date: string) => void
	menuItems: CatalogueItem[]
	cart: Cart
	placeOrder: () => Promise<void>
}

/** The lunch order that a parent is composing. A change of date empties the cart, since each day has its own menu. */
export function useLunchOrder(child: Child, { school, items }: Catalogue): LunchOrder {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const today = useToday(school.timeZone)
	const dates = getOrderableMealDates(school, useNow())
	const [selectedDate, setSelectedDate] = useState(today)
	const date = dates.find((candidate) => candidate >= selectedDate) ?? today
	const menuItems = getMenuItems(items, date)
	const cart = useCart(menuItems)

	function selectDate(nextDate: string): void {
		if (nextDate !== date) cart.resetCart()
		setSelectedDate(nextDate)
	}

	async function sendOrder(): Promise<void> {
		await cart.submitCart((request) =>
			callFunction("placeMealOrder", { ...request, childId: child.id, date }),
		)
		showSuccessToast(t("purchases.lunch.ordered", { weekday: formatDate(date, language, "weekday") }))
	}

	return {
		dates,
		date,
		selectDate,
		menuItems,
		cart,
		placeOrder: () => runFundedAction(sendOrder, t("purchases.detail.mealTitle")),
	}
}
