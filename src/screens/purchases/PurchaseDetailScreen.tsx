import {
	getPurchaseDisplayStatus,
	isPurchaseRefundable,
	type Purchase,
	purchasesCollection,
} from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { HandOverButton } from "../../components/purchases/HandOverButton"
import { OrderReceipt } from "../../components/purchases/OrderReceipt"
import { COUNTDOWN_INTERVAL_MS } from "../../components/purchases/OrderStatusPill"
import { PurchaseDecisionButtons } from "../../components/purchases/PurchaseDecisionButtons"
import { RefundButton } from "../../components/purchases/RefundButton"
import { Button } from "../../components/ui/Button"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { ValueRow } from "../../components/ui/ValueRow"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"

function PurchaseDetail({ purchase }: { purchase: Purchase }): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const callFunction = useCallFunction()
	const { formatInstant } = useDateFormat(purchase.timeZone)
	const now = useNow(COUNTDOWN_INTERVAL_MS)
	const status = getPurchaseDisplayStatus(purchase, now)
	const purchaseId = purchase.id

	async function cancelRequest(): Promise<void> {
		await callFunction("cancelPurchaseRequest", { purchaseId })
		showSuccessToast(t("purchases.awaiting.cancelled"))
	}

	const footer = (
		<>
			{status === "awaiting" && role === "parent" && <PurchaseDecisionButtons purchase={purchase} />}
			{status === "awaiting" && role === "child" && (
				<Button
					label={t("purchases.awaiting.cancel")}
					variant="surface"
					requiresNetwork
					onPress={cancelRequest}
				/>
			)}
			{status === "approved" && role === "staff" && <HandOverButton order={purchase} />}
			{isPurchaseRefundable(purchase, now) && role === "staff" && (
				<RefundButton
					order={purchase}
					label={t("purchases.refund.action")}
					onRefund={() => callFunction("refundPurchase", { purchaseId })}
				/>
			)}
		</>
	)

	return (
		<Screen title={t("purchases.detail.title")} footer={footer}>
			<OrderReceipt order={purchase} statusHint={t(`purchases.detail.purchaseHints.${status}`)}>
				<ValueRow label={t("purchases.detail.time")} value={formatInstant(purchase.createdAt)} />
				<ValueRow
					label={t("purchases.detail.channel")}
					value={t(`purchases.detail.channels.${purchase.channel}`)}
				/>
				{purchase.channel === "nfc" && (
					<ValueRow
						label={t("purchases.detail.identifiedBy")}
						value={t(purchase.wasCardRead ? "purchases.source.card" : "purchases.detail.byName")}
					/>
				)}
				{purchase.updatedAt !== purchase.createdAt && (
					<ValueRow label={t("purchases.detail.updated")} value={formatInstant(purchase.updatedAt)} />
				)}
			</OrderReceipt>
		</Screen>
	)
}

export function PurchaseDetailScreen({ route }: StaticScreenProps<{ purchaseId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useLiveDocument(purchasesCollection, route.params.purchaseId)
	return (
		<QueryScreen title={t("purchases.detail.title")} result={result} skeleton={<SummarySkeleton />}>
			{(purchase) => <PurchaseDetail purchase={purchase} />}
		</QueryScreen>
	)
}
