import { formatMoney, getFamilyBalances } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useChildren } from "../../hooks/family/useChildren"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useParentWallets } from "../../hooks/wallet/useParentWallets"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { QueryErrorNotice } from "../ui/QueryErrorNotice"

/** Tells the owner how much money the whole family still holds. It renders nothing when that is zero. */
export function RemainingBalanceNotice(): ReactElement | null {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const result = combineResults({ parentWallets: useParentWallets(), children: useChildren() })
	const { parentWallets = [], children = [] } = result.data ?? {}
	const amounts = [...getFamilyBalances(parentWallets, children)].map(([currency, amountMinor]) =>
		formatMoney(amountMinor, currency, language),
	)

	if (result.error) return <QueryErrorNotice result={result} />
	if (amounts.length === 0) return null
	return (
		<Notice
			tone="orange"
			icon="wallet"
			message={t("auth.deleteAccount.balance", { amounts: amounts.join(t("common.listSeparator")) })}
		>
			<Button
				label={t("auth.deleteAccount.openWallet")}
				variant="surface"
				size="small"
				onPress={() => navigation.navigate("Tabs", { screen: "Wallet" }, { pop: true })}
			/>
		</Notice>
	)
}
