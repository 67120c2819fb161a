import { getOrderIllustration, type MealOrder, type Purchase, summarizeOrderLines } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useOpenOrder } from "../../hooks/purchases/useOpenOrder"
import { useLanguage } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"
import { OrderStatusPill } from "./OrderStatusPill"
import { Price } from "./Price"

export const OrderRow = memo(function OrderRow({ order }: { order: Purchase | MealOrder }): ReactElement {
	const language = useLanguage()
	const openOrder = useOpenOrder()
	return (
		<ListRow
			leading={<IllustrationTile name={getOrderIllustration(order.items)} />}
			title={summarizeOrderLines(order.items, language)}
			subtitle={<OrderStatusPill order={order} />}
			trailing={<Price amountMinor={order.totalMinor} currency={order.currency} />}
			onPress={() => openOrder(order)}
		/>
	)
})
