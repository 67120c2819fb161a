import { formatMoney } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useTopUp } from "../../hooks/wallet/useTopUp"
import { type BlockedAction, resumeBlockedAction } from "../../stores/shortfall"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { ShortfallSheet } from "./ShortfallSheet"
import { TopUpProgress } from "./TopUpProgress"

type Props = { blockedAction: BlockedAction; schoolId: string }

/** Offers the owner a top-up of exactly the shortfall, then runs the blocked action again. */
export function OwnerShortfallSheet({ blockedAction, schoolId }: Props): ReactElement {
	const { t, language } = useLocale()
	const { isAvailable } = useServices().paymentGateway
	const { state, runTopUp } = useTopUp(() => resumeBlockedAction(blockedAction))
	const { shortfallMinor, currency } = blockedAction.shortfall

	return (
		<ShortfallSheet
			blockedAction={blockedAction}
			message={t(isAvailable ? "wallet.shortfall.topUpMessage" : "wallet.shortfall.officeMessage")}
			walletLabel={t("wallet.yourWallet")}
		>
			{isAvailable ? (
				<TopUpProgress state={state}>
					<Button
						requiresNetwork
						label={t("wallet.topUp.actionWithAmount", {
							amount: formatMoney(shortfallMinor, currency, language),
						})}
						onPress={() => runTopUp({ schoolId, currency, amountMinor: shortfallMinor })}
					/>
				</TopUpProgress>
			) : (
				<Notice icon="school" message={t("errors.payment-unavailable")} />
			)}
		</ShortfallSheet>
	)
}
