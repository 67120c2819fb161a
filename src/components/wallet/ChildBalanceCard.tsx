import { type Child, getSpentMinor } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { AppText } from "../ui/AppText"
import { Row } from "../ui/Layout"
import { StarPill } from "../ui/Pill"
import { BalanceCard } from "./BalanceCard"

export function ChildBalanceCard({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const formatDisplayMoney = useMoneyFormat()
	const today = useToday(child.timeZone)
	const remainingLimitMinor = Math.max(child.dailyLimitMinor - getSpentMinor(child, today), 0)

	return (
		<BalanceCard
			label={t("wallet.child.spendable")}
			balanceMinor={child.walletMinor}
			currency={child.currency}
			illustration="purse"
		>
			<Row justify="space-between">
				<AppText size="small" color="textInverseSecondary">
					{child.dailyLimitMinor === 0
						? t("wallet.child.alwaysAsks")
						: t("wallet.child.limitLeft", {
								amount: formatDisplayMoney(remainingLimitMinor, child.currency),
							})}
				</AppText>
				<StarPill count={child.starBalance} />
			</Row>
		</BalanceCard>
	)
}
