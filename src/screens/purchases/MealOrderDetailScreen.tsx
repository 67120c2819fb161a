import {
	formatDate,
	getLocalDate,
	getMealDisplayStatus,
	isBeforeMealCutoff,
	type MealOrder,
	mealOrdersCollection,
} from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { HandOverButton } from "../../components/purchases/HandOverButton"
import { OrderReceipt } from "../../components/purchases/OrderReceipt"
import { RefundButton } from "../../components/purchases/RefundButton"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { ValueRow } from "../../components/ui/ValueRow"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"

function MealOrderDetail({ order }: { order: MealOrder }): ReactElement {
	const { t, language } = useLocale()
	const { role } = useCurrentUser()
	const callFunction = useCallFunction()
	const { id: mealOrderId, date, timeZone } = order
	const { formatInstant } = useDateFormat(timeZone)
	const now = useNow()

	const footer = order.status === "placed" && (
		<>
			{role === "parent" && isBeforeMealCutoff(date, timeZone, now) && (
				<RefundButton
					order={order}
					label={t("purchases.lunch.cancel")}
					onRefund={() => callFunction("cancelMealOrder", { mealOrderId })}
				/>
			)}
			{role === "staff" && date <= getLocalDate(now, timeZone) && <HandOverButton order={order} />}
			{role === "staff" && (
				<RefundButton
					order={order}
					label={t("purchases.refund.action")}
					onRefund={() => callFunction("refundMealOrder", { mealOrderId })}
				/>
			)}
		</>
	)

	return (
		<Screen title={t("purchases.detail.mealTitle")} footer={footer}>
			<OrderReceipt
				order={order}
				statusHint={t(`purchases.detail.mealHints.${getMealDisplayStatus(order, now)}`)}
			>
				<ValueRow
					label={t("purchases.detail.mealDate")}
					value={formatDate(date, language, "weekdayDayMonth")}
				/>
				<ValueRow label={t("purchases.detail.time")} value={formatInstant(order.createdAt)} />
				<ValueRow label={t("purchases.detail.channel")} value={t("purchases.detail.channels.app")} />
				{order.status !== "placed" && (
					<ValueRow label={t("purchases.detail.updated")} value={formatInstant(order.updatedAt)} />
				)}
			</OrderReceipt>
		</Screen>
	)
}

export function MealOrderDetailScreen({ route }: StaticScreenProps<{ mealOrderId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useLiveDocument(mealOrdersCollection, route.params.mealOrderId)
	return (
		<QueryScreen title={t("purchases.detail.mealTitle")} result={result} skeleton={<SummarySkeleton />}>
			{(order) => <MealOrderDetail order={order} />}
		</QueryScreen>
	)
}
