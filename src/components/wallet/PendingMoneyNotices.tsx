import { formatMoney, type ParentWallet, queryPendingTopUps, queryWalletPayoutRequest } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { combineResults, useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { QueryErrorNotice } from "../ui/QueryErrorNotice"

/** The pending transactions of a parent wallet: top-ups being verified, and a payout to collect. */
export function PendingMoneyNotices({
	wallet: { familyId, schoolId, currency },
}: {
	wallet: ParentWallet
}): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const result = combineResults({
		topUps: useLiveQuery(queryPendingTopUps(familyId, schoolId)),
		payouts: useLiveQuery(queryWalletPayoutRequest(familyId, schoolId)),
	})
	const topUps = result.data?.topUps ?? []
	const payout = result.data?.payouts[0]

	async function cancelPayout(payoutId: string): Promise<void> {
		await callFunction("cancelPayout", { payoutId })
		showSuccessToast(t("wallet.payout.cancelled"))
	}

	return (
		<>
			<QueryErrorNotice result={result} />
			{topUps.map(({ id, amountMinor }) => (
				<Notice
					key={id}
					tone="gold"
					icon="time"
					message={t("wallet.topUp.pending", { amount: formatMoney(amountMinor, currency, language) })}
				/>
			))}
			{payout && (
				<Notice
					tone="orange"
					icon="cash"
					message={t("wallet.payout.waiting", {
						amount: formatMoney(payout.amountMinor, currency, language),
					})}
				>
					<Button
						requiresNetwork
						size="small"
						variant="surface"
						label={t("wallet.payout.cancel")}
						onPress={() => cancelPayout(payout.id)}
					/>
				</Notice>
			)}
		</>
	)
}
