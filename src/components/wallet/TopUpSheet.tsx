import { getSuggestedAmounts, type ParentWallet } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useTopUp } from "../../hooks/wallet/useTopUp"
import { Button } from "../ui/Button"
import { Sheet } from "../ui/Sheet"
import { AmountForm } from "./AmountForm"
import { TopUpProgress } from "./TopUpProgress"

type FormProps = { wallet: ParentWallet; onClose: () => void }

function TopUpForm({ wallet, onClose }: FormProps): ReactElement {
	const { t } = useLocale()
	const { state, runTopUp } = useTopUp(onClose)
	return (
		<AmountForm
			currency={wallet.currency}
			suggestedAmounts={getSuggestedAmounts(wallet.currency, "topUp")}
			submitLabel={t("wallet.topUp.submit")}
			onSubmit={({ amountMinor }) => runTopUp({ ...wallet, amountMinor })}
			renderSubmit={(submitButton) => <TopUpProgress state={state}>{submitButton}</TopUpProgress>}
		/>
	)
}

export function TopUpSheet({ wallet, isVisible, onClose }: FormProps & { isVisible: boolean }): ReactElement {
	const { t } = useLocale()
	const { isAvailable } = useServices().paymentGateway
	return (
		<Sheet
			isVisible={isVisible}
			onClose={onClose}
			title={t("wallet.topUp.title")}
			message={t(isAvailable ? "wallet.topUp.message" : "errors.payment-unavailable")}
			illustration={isAvailable ? undefined : "school"}
		>
			{isAvailable ? (
				<TopUpForm wallet={wallet} onClose={onClose} />
			) : (
				<Button label={t("common.done")} onPress={onClose} />
			)}
		</Sheet>
	)
}
