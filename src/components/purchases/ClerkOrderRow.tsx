import { formatOrderLines, type MealOrder, type Purchase } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useOpenOrder } from "../../hooks/purchases/useOpenOrder"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLanguage } from "../../hooks/useLocale"
import { StudentRecordRow } from "../school/StudentRecordRow"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Layout"
import { AllergenWarning } from "./AllergenWarning"
import { HandOverButton } from "./HandOverButton"
import { OrderStatusPill } from "./OrderStatusPill"
import { Price } from "./Price"

type Props = {
	order: Purchase | MealOrder
	/** What the row ends with: the hand-over button, the status, or the total and time. */
	variant: "handOver" | "status" | "total"
}

function OrderTotal({ order }: Pick<Props, "order">): ReactElement {
	const { formatInstantTime } = useDateFormat(order.timeZone)

	return (
		<Column align="flex-end">
			<Price amountMinor={order.totalMinor} currency={order.currency} />
			{order.status === "refunded" ? (
				<OrderStatusPill order={order} />
			) : (
				<AppText size="caption" color="textSecondary">
					{formatInstantTime(order.createdAt)}
				</AppText>
			)}
		</Column>
	)
}

export const ClerkOrderRow = memo(function ClerkOrderRow({ order, variant }: Props): ReactElement {
	const language = useLanguage()
	const openOrder = useOpenOrder()
	const propsByVariant = {
		handOver: { action: <HandOverButton order={order} size="small" /> },
		status: { trailing: <OrderStatusPill order={order} /> },
		total: { trailing: <OrderTotal order={order} /> },
	}

	return (
		<StudentRecordRow
			{...propsByVariant[variant]}
			childId={order.childId}
			renderSubtitle={(student) => (
				<>
					<AppText size="small" color="textSecondary">
						{formatOrderLines(order.items, language)}
					</AppText>
					<AllergenWarning items={order.items} childAllergens={student?.allergens ?? []} />
				</>
			)}
			onPress={() => openOrder(order)}
		/>
	)
})
