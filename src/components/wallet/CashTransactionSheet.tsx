import { type CashTransaction, formatMoney } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Sheet } from "../ui/Sheet"

type Props = { cashTransaction: CashTransaction; onClose: () => void }

/** Lets an administrator pay or decline a payout request, or reverse a deposit. */
export function CashTransactionSheet({ cashTransaction, onClose }: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const { id, kind, ownerName, amountMinor, currency } = cashTransaction
	const amount = formatMoney(amountMinor, currency, language)
	const name = ownerName ?? t("wallet.office.deletedAccount")

	async function reverseDeposit(): Promise<void> {
		await callFunction("reverseCashDeposit", { depositId: id })
		showSuccessToast(t("wallet.office.reversed"))
	}

	async function decidePayout(isPaid: boolean): Promise<void> {
		await callFunction("decidePayout", { payoutId: id, isPaid })
		showSuccessToast(t(isPaid ? "wallet.office.paidOut" : "wallet.office.declined"))
		onClose()
	}

	if (kind === "deposit") {
		return (
			<ConfirmSheet
				isVisible
				isDestructive
				illustration="dollarBanknote"
				title={t("wallet.office.reverseTitle", { amount })}
				message={t("wallet.office.reverseMessage", { name })}
				confirmLabel={t("wallet.office.reverse")}
				onConfirm={reverseDeposit}
				onClose={onClose}
			/>
		)
	}
	return (
		<Sheet
			isVisible
			illustration="bank"
			title={t("wallet.office.payoutTitle", { amount, name })}
			message={t("wallet.office.payoutMessage")}
			onClose={onClose}
		>
			<Button requiresNetwork label={t("wallet.office.confirmPayout")} onPress={() => decidePayout(true)} />
			<Button
				requiresNetwork
				variant="dangerLink"
				label={t("common.decline")}
				onPress={() => decidePayout(false)}
			/>
		</Sheet>
	)
}
