import type { ParentWallet } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { type AmountRequest, AmountSheet } from "./AmountSheet"

type Props = { wallet: ParentWallet; onClose: () => void }

export function PayoutSheet({ wallet: { schoolId, currency, balanceMinor }, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	async function requestPayout({ requestId, amountMinor }: AmountRequest): Promise<void> {
		await callFunction("requestPayout", { requestId, schoolId, amountMinor })
		showSuccessToast(t("wallet.payout.success"))
		onClose()
	}

	return (
		<AmountSheet
			title={t("wallet.payout.title")}
			message={t("wallet.payout.message")}
			currency={currency}
			suggestedAmounts={[balanceMinor]}
			availableMinor={balanceMinor}
			submitLabel={t("wallet.payout.submit")}
			onSubmit={requestPayout}
			onClose={onClose}
		/>
	)
}
