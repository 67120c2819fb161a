import { formatMoney, getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { useChild } from "../../hooks/family/useChild"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { type BlockedAction, resumeBlockedAction } from "../../stores/shortfall"
import { Button } from "../ui/Button"
import { ShortfallSheet } from "./ShortfallSheet"

type Props = { blockedAction: BlockedAction; childId: string }

/** Offers the owner a transfer of exactly the child's shortfall, then runs the blocked action again. */
export function ChildShortfallSheet({ blockedAction, childId }: Props): ReactElement | null {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const { requestId } = useRequestId()
	const { data: child } = useChild(childId)
	const { shortfallMinor, currency } = blockedAction.shortfall

	async function transferShortfall(schoolId: string): Promise<void> {
		await callFunction("transferToChild", {
			requestId,
			childId,
			schoolId,
			amountMinor: shortfallMinor,
			note: "",
		})
		await resumeBlockedAction(blockedAction)
	}

	if (!child) return null
	const name = getFirstName(child.name)
	return (
		<ShortfallSheet
			blockedAction={blockedAction}
			message={t("wallet.shortfall.childMessage", { name })}
			walletLabel={t("wallet.childWallet", { name })}
		>
			<Button
				requiresNetwork
				label={t("wallet.shortfall.send", { amount: formatMoney(shortfallMinor, currency, language) })}
				onPress={() =>
					runFundedAction(() => transferShortfall(child.schoolId), t("wallet.entries.to", { name }))
				}
			/>
		</ShortfallSheet>
	)
}
