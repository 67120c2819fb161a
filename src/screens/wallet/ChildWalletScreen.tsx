import { type Child, getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { AllowanceRow } from "../../components/subscription/AllowanceRow"
import { Row } from "../../components/ui/Layout"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SkeletonRows } from "../../components/ui/Skeleton"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { ChildBalanceCard } from "../../components/wallet/ChildBalanceCard"
import { SavingsSection } from "../../components/wallet/SavingsSection"
import { TransferButton } from "../../components/wallet/TransferButton"
import { WalletHistory } from "../../components/wallet/WalletHistory"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useSavingsGoal } from "../../hooks/wallet/useSavingsGoal"

function ChildWallet({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const isOwner = role === "parent"
	const goalResult = useSavingsGoal(child)
	const title =
		role === "child" ? t("wallet.title") : t("wallet.childWallet", { name: getFirstName(child.name) })

	const header = (
		<>
			<ChildPicker />
			<ChildBalanceCard child={child} />
			{!goalResult.error && (
				<QueryView result={goalResult} skeleton={<SkeletonRows rowCount={1} />}>
					{(goal) => <SavingsSection child={child} goal={goal} />}
				</QueryView>
			)}
			{isOwner && (
				<RowGroup>
					<AllowanceRow child={child} />
				</RowGroup>
			)}
		</>
	)
	const footer = isOwner && (
		<Row>
			<TransferButton
				child={child}
				direction="fromChild"
				variant="surface"
				disabled={child.walletMinor === 0}
			/>
			<TransferButton fill child={child} direction="toChild" icon="send" />
		</Row>
	)
	return (
		<Screen title={title} isScrollable={false} offlineMessage={t("wallet.offlineMessage")} footer={footer}>
			<WalletHistory
				account="child"
				ownerId={child.id}
				timeZone={child.timeZone}
				header={header}
				headerError={goalResult.error}
			/>
		</Screen>
	)
}

/** The selected child's wallet, as the child, a guardian or the owner sees it. */
export function ChildWalletScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("wallet.title")} skeleton={<SummarySkeleton />}>
			{(child) => <ChildWallet child={child} />}
		</SelectedChildGate>
	)
}
