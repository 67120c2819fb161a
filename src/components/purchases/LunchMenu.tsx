import { type Child, MAX_LINE_QUANTITY, type MealOrder } from "@najma/domain"
import type { ReactElement } from "react"
import type { LunchOrder } from "../../hooks/purchases/useLunchOrder"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { EmptyState } from "../ui/EmptyState"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { Stepper } from "../ui/Stepper"
import { IllustrationTile } from "../ui/Tile"
import { AllergenWarning } from "./AllergenWarning"
import { MealDateStrip } from "./MealDateStrip"
import { OrderRow } from "./OrderRow"
import { Price } from "./Price"

type Props = { child: Child; lunchOrder: LunchOrder; placedOrders: MealOrder[] }

export function LunchMenu({ child, lunchOrder, placedOrders }: Props): ReactElement {
	const { t, language } = useLocale()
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
						<ListRow
							key={item.id}
							leading={<IllustrationTile name={item.illustration} />}
							title={item.name[language]}
							subtitle={
								<>
									<Price
										amountMinor={item.priceMinor}
										currency={child.currency}
										bold={false}
										size="small"
										color="textSecondary"
									/>
									<AllergenWarning items={[item]} childAllergens={child.allergens} />
								</>
							}
							action={
								isOwner && (
									<Stepper
										label={item.name[language]}
										value={cart.getQuantity(item.id)}
										max={MAX_LINE_QUANTITY}
										onChange={(qty) => cart.setQuantity(item.id, qty)}
									/>
								)
							}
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
