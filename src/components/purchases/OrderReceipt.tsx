import type { MealOrder, Purchase } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useOrderChild } from "../../hooks/purchases/useOrderChild"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Card } from "../ui/Card"
import { Column } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"
import { ValueRow } from "../ui/ValueRow"
import { AllergenNotice } from "./AllergenWarning"
import { OrderStatusPill } from "./OrderStatusPill"
import { Price } from "./Price"

type Props = {
	order: Purchase | MealOrder
	/** Says what the status means for the money. */
	statusHint: string
	/** The order's `ValueRow`s. */
	children: ReactNode
}

export function OrderReceipt({ order, statusHint, children }: Props): ReactElement {
	const { t, language } = useLocale()
	const formatDisplayMoney = useMoneyFormat()
	const { data: child } = useOrderChild(order.childId)
	const { items, currency, totalMinor } = order

	return (
		<>
			<Card>
				<Column align="center" gap="xs">
					{child ? (
						<Avatar person={child} size={76} hasRing />
					) : (
						<IllustrationTile name="receipt" size={76} />
					)}
					<AppText color="textSecondary" align="center">
						{child?.name ?? t("common.grade", { grade: order.grade })}
					</AppText>
					<Price amountMinor={totalMinor} currency={currency} size="headline" align="center" />
					<OrderStatusPill order={order} />
				</Column>
				<AppText size="small" color="textSecondary" align="center">
					{statusHint}
				</AppText>
			</Card>
			<AllergenNotice items={items} childAllergens={child?.allergens ?? []} />
			<RowGroup>
				{items.map(({ itemId, name, illustration, qty, priceMinor }) => (
					<ListRow
						key={itemId}
						leading={<IllustrationTile name={illustration} />}
						title={name[language]}
						subtitle={t("purchases.detail.line", { qty, price: formatDisplayMoney(priceMinor, currency) })}
						trailing={<Price amountMinor={qty * priceMinor} currency={currency} />}
					/>
				))}
				<ValueRow label={t("purchases.detail.total")} value={formatDisplayMoney(totalMinor, currency)} />
			</RowGroup>
			<RowGroup>{children}</RowGroup>
		</>
	)
}
