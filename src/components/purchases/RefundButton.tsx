import type { StoreOrder } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { ConfirmButton } from "../ui/ConfirmButton"

type Props = { order: StoreOrder; label: string; onRefund: () => Promise<void> }

/** Asks before an action that returns an order's total to the child's wallet. */
export function RefundButton({ order, label, onRefund }: Props): ReactElement {
	const { t } = useLocale()
	const total = useMoneyFormat()(order.totalMinor, order.currency)

	async function refundOrder(): Promise<void> {
		await onRefund()
		showSuccessToast(t("purchases.refund.done", { total }))
	}

	return (
		<ConfirmButton
			label={label}
			variant="surface"
			requiresNetwork
			confirmation={{
				illustration: "receipt",
				title: t("purchases.refund.title"),
				message: t("purchases.refund.message", { total }),
				confirmLabel: t("purchases.refund.confirm"),
				cancelLabel: t("purchases.refund.keep"),
				isDestructive: true,
			}}
			onConfirm={refundOrder}
		/>
	)
}
