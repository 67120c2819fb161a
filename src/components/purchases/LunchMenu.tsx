import type { Child, MealOrder } from "@najma/domain"
import type { ReactElement } from "react"
import type { LunchOrder } from "../../hooks/purchases/useLunchOrder"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { EmptyState } from "../ui/EmptyState"
import { RowGroup } from "../ui/RowGroup"
import { DishRow } from "./DishRow"
import { MealDateStrip } from "./MealDateStrip"
import { OrderRow } from "./OrderRow"

type Props = { child: Child; lunchOrder: LunchOrder; placedOrders: MealOrder[] }

export function LunchMenu({ child, lunchOrder, placedOrders }: Props): ReactElement {
	const { t } = useLocale()
	const isOwner = useCurrentUser().role === "parent"
	const { dates, date, selectDate, menuItems, cart } = lunchOrder
	const dateOrders = placedOrders.filter((order) => order.date === date)

	return (
		<>
			<MealDateStrip
				dates={dates}
				selectedDate={date}
				orderedDates={placedOrders.map((order) => order.date)}
				onSelect={selectDate}
			/>
			{dateOrders.length > 0 && (
				<RowGroup>
					{dateOrders.map((order) => (
						<OrderRow key={order.id} order={order} />
					))}
				</RowGroup>
			)}
			{menuItems.length === 0 ? (
				<EmptyState
					isCompact
					illustration="forkAndKnifeWithPlate"
					title={t("purchases.lunch.emptyTitle")}
					message={t("purchases.lunch.emptyMessage")}
				/>
			) : (
				<RowGroup>
					{menuItems.map((item) => (
						<DishRow
							key={item.id}
							item={item}
							currency={child.currency}
							childAllergens={child.allergens}
							quantity={cart.getQuantity(item.id)}
							onChangeQuantity={cart.setQuantity}
							canOrder={isOwner}
						/>
					))}
				</RowGroup>
			)}
			<AppText size="caption" color="textSecondary" align="center">
				{t(isOwner ? "purchases.lunch.cutoffHint" : "purchases.lunch.ownerOnly")}
			</AppText>
		</>
	)
}
