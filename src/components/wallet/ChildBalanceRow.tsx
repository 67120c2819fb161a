import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { selectChild } from "../../stores/session"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { TransferButton } from "./TransferButton"

export const ChildBalanceRow = memo(function ChildBalanceRow({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const formatDisplayMoney = useMoneyFormat()

	function openChildWallet(): void {
		selectChild(child.id)
		navigation.navigate("ChildWalletDetail")
	}

	return (
		<ListRow
			title={getFirstName(child.name)}
			subtitle={
				<>
					<AppText size="small" color="textSecondary">
						{formatDisplayMoney(child.walletMinor, child.currency)}
					</AppText>
					{child.savingsMinor > 0 && (
						<AppText size="caption" color="green">
							{t("wallet.savedAmount", { amount: formatDisplayMoney(child.savingsMinor, child.currency) })}
						</AppText>
					)}
				</>
			}
			leading={<Avatar person={child} size={48} />}
			action={<TransferButton child={child} direction="toChild" variant="secondary" size="small" />}
			onPress={openChildWallet}
		/>
	)
})
