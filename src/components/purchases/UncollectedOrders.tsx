import {
	formatOrderLines,
	getOrderIllustration,
	queryOpenPurchases,
	queryUnservedMealOrders,
	type School,
} from "@najma/domain"
import type { ReactElement } from "react"
import { useOpenOrder } from "../../hooks/purchases/useOpenOrder"
import { combineResults, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { ListRow } from "../ui/ListRow"
import { ErrorNotice } from "../ui/Notice"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"
import { HandOverButton } from "./HandOverButton"

/** What the student at the counter has paid for and not collected. Most have nothing, so loading renders nothing. */
export function UncollectedOrders({
	school,
	childId,
}: {
	school: School
	childId: string
}): ReactElement | null {
	const { t, language } = useLocale()
	const openOrder = useOpenOrder()
	const today = useToday(school.timeZone)
	const { data, error } = combineResults({
		mealOrders: useLiveQuery(queryUnservedMealOrders(school.id, today, childId)),
		purchases: useLiveQuery(queryOpenPurchases(school.id, childId)),
	})
	if (error) return <ErrorNotice error={error} />

	const orders = data
		? [...data.mealOrders, ...data.purchases.filter(({ status }) => status === "approved")]
		: []
	if (orders.length === 0) return null

	return (
		<RowGroup>
			{orders.map((order) => (
				<ListRow
					key={order.id}
					leading={<IllustrationTile name={getOrderIllustration(order.items)} />}
					title={formatOrderLines(order.items, language)}
					subtitle={t("purchases.sale.alreadyPaid")}
					action={<HandOverButton order={order} size="small" />}
					onPress={() => openOrder(order)}
				/>
			))}
		</RowGroup>
	)
}
