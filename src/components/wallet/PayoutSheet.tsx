import { formatMoney, type ParentWallet } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Sheet } from "../ui/Sheet"
import { AmountForm, type AmountRequest } from "./AmountForm"

type Props = { wallet: ParentWallet; isVisible: boolean; onClose: () => void }

export function PayoutSheet({
	wallet: { schoolId, currency, balanceMinor },
	isVisible,
	onClose,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()

	async function requestPayout({ requestId, amountMinor }: AmountRequest): Promise<void> {
		await callFunction("requestPayout", { requestId, schoolId, amountMinor })
		showSuccessToast(t("wallet.payout.success"))
		onClose()
	}

	return (
		<Sheet
			isVisible={isVisible}
			onClose={onClose}
			title={t("wallet.payout.title")}
			message={t("wallet.payout.message")}
		>
			<AmountForm
				currency={currency}
				suggestedAmounts={[balanceMinor]}
				hint={t("wallet.available", { amount: formatMoney(balanceMinor, currency, language) })}
				submitLabel={t("wallet.payout.submit")}
				onSubmit={requestPayout}
			/>
		</Sheet>
	)
}
