import type { ParentWallet } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"
import { BalanceCard } from "./BalanceCard"
import { PayoutSheet } from "./PayoutSheet"
import { TopUpSheet } from "./TopUpSheet"

type Props = {
	wallet: ParentWallet
	/** False at a school that every child has left. */
	canTopUp: boolean
}

export function ParentWalletCard({ wallet, canTopUp }: Props): ReactElement {
	const { t } = useLocale()
	const [openSheet, setOpenSheet] = useState<"topUp" | "payout" | null>(null)

	return (
		<BalanceCard
			label={t("wallet.yourWallet")}
			balanceMinor={wallet.balanceMinor}
			currency={wallet.currency}
			illustration="moneyBag"
		>
			<Row gap="sm">
				{canTopUp && (
					<Button
						fill
						requiresNetwork
						size="small"
						icon="add"
						label={t("wallet.topUp.action")}
						onPress={() => setOpenSheet("topUp")}
					/>
				)}
				{wallet.balanceMinor > 0 && (
					<Button
						fill
						requiresNetwork
						size="small"
						variant="surface"
						icon="cash-outline"
						label={t("wallet.payout.action")}
						onPress={() => setOpenSheet("payout")}
					/>
				)}
			</Row>
			{openSheet === "topUp" && <TopUpSheet wallet={wallet} onClose={() => setOpenSheet(null)} />}
			{openSheet === "payout" && <PayoutSheet wallet={wallet} onClose={() => setOpenSheet(null)} />}
		</BalanceCard>
	)
}
