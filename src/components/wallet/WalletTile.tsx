import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { StatTile } from "../ui/StatTile"

/** The selected child's balance on an adult's dashboard. */
export function WalletTile({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const formatDisplayMoney = useMoneyFormat()
	return (
		<StatTile
			label={t("wallet.title")}
			value={formatDisplayMoney(child.walletMinor, child.currency)}
			icon="wallet"
			tone="gold"
			onPress={() => navigation.navigate("ChildWalletDetail")}
		/>
	)
}
