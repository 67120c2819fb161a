import {
	type Child,
	type MealOrder,
	type Purchase,
	queryChildMealOrders,
	queryChildPurchases,
} from "@najma/domain"
import { type ReactElement, useState } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { OrderRow } from "../../components/purchases/OrderRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

const TABS = ["purchases", "meals"] as const
type Tab = (typeof TABS)[number]

type Props = { child: Child; tab: Tab; onSelectTab: (tab: Tab) => void }

function ChildOrders({ child, tab, onSelectTab }: Props): ReactElement {
	const { t } = useLocale()
	const { formatDay, formatInstantDay } = useDateFormat(child.timeZone)
	const showsMeals = tab === "meals"
	const purchases = usePagedQuery(showsMeals ? null : queryChildPurchases(child.familyId, child.id))
	const mealOrders = usePagedQuery(showsMeals ? queryChildMealOrders(child.familyId, child.id) : null)

	return (
		<Screen title={t("purchases.orders.title")} isScrollable={false}>
			<PagedList<Purchase | MealOrder>
				result={showsMeals ? mealOrders : purchases}
				header={
					<>
						<ChildPicker />
						<SegmentedTabs
							tabs={TABS.map((value) => ({ value, label: t(`purchases.orders.${value}.tab`) }))}
							selectedValue={tab}
							onSelect={onSelectTab}
						/>
					</>
				}
				getSectionTitle={(order) =>
					"channel" in order ? formatInstantDay(order.createdAt) : formatDay(order.date)
				}
				renderRow={(order) => <OrderRow order={order} />}
				empty={
					<EmptyState
						illustration={showsMeals ? "bentoBox" : "shoppingBags"}
						satellites={["sandwich", "beverageBox", "redApple"]}
						title={t(`purchases.orders.${tab}.emptyTitle`)}
						message={t(`purchases.orders.${tab}.emptyMessage`)}
					/>
				}
			/>
		</Screen>
	)
}

export function StoreOrdersScreen(): ReactElement {
	const { t } = useLocale()
	const [tab, setTab] = useState<Tab>("purchases")
	return (
		<SelectedChildGate title={t("purchases.orders.title")}>
			{(child) => <ChildOrders child={child} tab={tab} onSelectTab={setTab} />}
		</SelectedChildGate>
	)
}
