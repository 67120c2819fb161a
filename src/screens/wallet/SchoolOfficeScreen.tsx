import {
	type CashTransaction,
	isReversibleDeposit,
	querySchoolCashHistory,
	querySchoolPayoutRequests,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { CashTransactionRow } from "../../components/wallet/CashTransactionRow"
import { CashTransactionSheet } from "../../components/wallet/CashTransactionSheet"
import { useSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { usePagedQuery } from "../../hooks/usePagedQuery"

const TABS = ["requests", "history"] as const

export function SchoolOfficeScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const now = useNow()
	const { schoolId } = useStaffUser()
	const { formatInstantDay, formatInstantTime } = useDateFormat(useSchool(schoolId).data?.timeZone)
	const [tab, setTab] = useState<(typeof TABS)[number]>("requests")
	const [selectedTransaction, setSelectedTransaction] = useState<CashTransaction | null>(null)
	const cashTransactions = usePagedQuery(
		tab === "requests" ? querySchoolPayoutRequests(schoolId) : querySchoolCashHistory(schoolId),
	)

	return (
		<Screen
			title={t("wallet.office.title")}
			isScrollable={false}
			footer={
				<Button
					icon="add"
					label={t("wallet.office.recordDeposit")}
					onPress={() => navigation.navigate("CashDeposit")}
				/>
			}
		>
			<PagedList
				result={cashTransactions}
				header={
					<SegmentedTabs
						tabs={TABS.map((value) => ({ value, label: t(`wallet.office.tabs.${value}`) }))}
						selectedValue={tab}
						onSelect={setTab}
					/>
				}
				getSectionTitle={({ updatedAt }) => formatInstantDay(updatedAt)}
				renderRow={(row) => (
					<CashTransactionRow
						cashTransaction={row}
						timeText={formatInstantTime(row.updatedAt)}
						onSelect={
							row.status === "requested" || isReversibleDeposit(row, now) ? setSelectedTransaction : undefined
						}
					/>
				)}
				empty={
					<EmptyState
						illustration="bank"
						satellites={["dollarBanknote", "coin", "receipt"]}
						title={t(`wallet.office.empty.${tab}.title`)}
						message={t(`wallet.office.empty.${tab}.message`)}
					/>
				}
			/>
			{selectedTransaction && (
				<CashTransactionSheet
					cashTransaction={selectedTransaction}
					onClose={() => setSelectedTransaction(null)}
				/>
			)}
		</Screen>
	)
}
