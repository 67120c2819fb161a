import { formatMoney, getSuggestedAmounts, type ParentWallet } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useTopUp } from "../../hooks/wallet/useTopUp"
import { Button } from "../ui/Button"
import { Sheet } from "../ui/Sheet"
import { AmountSheet } from "./AmountSheet"
import { TopUpProgress } from "./TopUpProgress"

type Props = { wallet: ParentWallet; onClose: () => void }

/** Asks for an amount, then shows the progress of its payment. */
export function TopUpSheet({ wallet: { schoolId, currency }, onClose }: Props): ReactElement {
	const { t, language } = useLocale()
	const { isAvailable } = useServices().paymentGateway
	const { state, runTopUp } = useTopUp(onClose)
	const [submittedMinor, setSubmittedMinor] = useState(0)

	function payAmount(amountMinor: number): Promise<void> {
		setSubmittedMinor(amountMinor)
		return runTopUp({ schoolId, currency, amountMinor })
	}

	if (!isAvailable) {
		return (
			<Sheet
				isVisible
				onClose={onClose}
				illustration="school"
				title={t("wallet.topUp.title")}
				message={t("errors.payment-unavailable")}
			>
				<Button label={t("common.done")} onPress={onClose} />
			</Sheet>
		)
	}
	if (state === "idle") {
		return (
			<AmountSheet
				title={t("wallet.topUp.title")}
				message={t("wallet.topUp.message")}
				currency={currency}
				suggestedAmounts={getSuggestedAmounts(currency, "topUp")}
				submitLabel={t("wallet.topUp.submit")}
				onSubmit={({ amountMinor }) => payAmount(amountMinor)}
				onClose={onClose}
			/>
		)
	}
	return (
		<Sheet
			isVisible
			onClose={onClose}
			illustration="creditCard"
			title={t("wallet.topUp.actionWithAmount", { amount: formatMoney(submittedMinor, currency, language) })}
		>
			<TopUpProgress state={state}>
				<Button requiresNetwork label={t("common.retry")} onPress={() => payAmount(submittedMinor)} />
			</TopUpProgress>
			<Button variant="plain" label={t("common.close")} onPress={onClose} />
		</Sheet>
	)
}
