import type { ParentWallet } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { NoChildrenState } from "../../components/family/NoChildrenState"
import { Chip, ScrollRow } from "../../components/ui/Chip"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { ChildBalanceRow } from "../../components/wallet/ChildBalanceRow"
import { ParentWalletCard } from "../../components/wallet/ParentWalletCard"
import { PendingMoneyNotices } from "../../components/wallet/PendingMoneyNotices"
import { WalletHistory } from "../../components/wallet/WalletHistory"
import { useChildren } from "../../hooks/family/useChildren"
import { useSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"
import { useParentWallets } from "../../hooks/wallet/useParentWallets"

type SchoolChipProps = { wallet: ParentWallet; isSelected: boolean; onPress: () => void }

function SchoolChip({ wallet, ...chipProps }: SchoolChipProps): ReactElement {
	const { language } = useLocale()
	const { data: school } = useSchool(wallet.schoolId)
	return <Chip {...chipProps} role="radio" label={school?.name[language] ?? wallet.currency} />
}

function ParentWallets({ wallets }: { wallets: ParentWallet[] }): ReactElement {
	const { t } = useLocale()
	const { data: children = [] } = useChildren()
	const [selectedWalletId, setSelectedWalletId] = useState<string | null>(null)
	const wallet = wallets.find(({ id }) => id === selectedWalletId) ?? wallets[0]

	if (!wallet) {
		return (
			<Screen title={t("wallet.title")}>
				<NoChildrenState />
			</Screen>
		)
	}

	const schoolChildren = children.filter(({ schoolId }) => schoolId === wallet.schoolId)
	const header = (
		<>
			{wallets.length > 1 && (
				<ScrollRow>
					{wallets.map((option) => (
						<SchoolChip
							key={option.id}
							wallet={option}
							isSelected={option.id === wallet.id}
							onPress={() => setSelectedWalletId(option.id)}
						/>
					))}
				</ScrollRow>
			)}
			<ParentWalletCard wallet={wallet} canTopUp={schoolChildren.length > 0} />
			<PendingMoneyNotices wallet={wallet} />
			{schoolChildren.length > 0 && (
				<RowGroup>
					{schoolChildren.map((child) => (
						<ChildBalanceRow key={child.id} child={child} />
					))}
				</RowGroup>
			)}
		</>
	)
	return (
		<Screen title={t("wallet.title")} isScrollable={false} offlineMessage={t("wallet.offlineMessage")}>
			<WalletHistory
				account="parent"
				ownerId={wallet.id}
				timeZone={schoolChildren[0]?.timeZone}
				header={header}
			/>
		</Screen>
	)
}

/** The owner's Wallet tab: the wallet at one school, the children there, and its history. */
export function ParentWalletScreen(): ReactElement {
	const { t } = useLocale()
	const walletsResult = useParentWallets()
	return (
		<QueryScreen title={t("wallet.title")} result={walletsResult} skeleton={<SummarySkeleton />}>
			{(wallets) => <ParentWallets wallets={wallets} />}
		</QueryScreen>
	)
}
