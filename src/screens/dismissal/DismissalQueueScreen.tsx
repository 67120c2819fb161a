import { querySchoolHandovers } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useState } from "react"
import { PickupHistoryRow } from "../../components/dismissal/PickupHistoryRow"
import { WaitingQueue } from "../../components/dismissal/WaitingQueue"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"

function HandoverLog({ header }: { header: ReactNode }): ReactElement {
	const { t } = useLocale()
	const result = usePagedQuery(querySchoolHandovers(useStaffUser().schoolId))
	return (
		<PagedList
			result={result}
			header={header}
			renderRow={(group) => <PickupHistoryRow group={group} />}
			empty={
				<EmptyState
					illustration="handshake"
					satellites={["shield", "backpack"]}
					title={t("dismissal.queue.noHandoversTitle")}
					message={t("dismissal.queue.noHandoversMessage")}
				/>
			}
		/>
	)
}

export function DismissalQueueScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const [selectedTab, setSelectedTab] = useState<"waiting" | "handedOver">("waiting")

	const tabs = (
		<SegmentedTabs
			tabs={[
				{ value: "waiting", label: t("dismissal.queue.waitingTab") },
				{ value: "handedOver", label: t("dismissal.status.handed_over") },
			]}
			selectedValue={selectedTab}
			onSelect={setSelectedTab}
		/>
	)

	return (
		<Screen
			title={t("dismissal.queue.title")}
			isScrollable={false}
			offlineMessage={t("dismissal.queue.offline")}
			footer={
				<Button
					label={t("dismissal.scan.title")}
					icon="qr-code"
					onPress={() => navigation.navigate("HandoverScanner")}
				/>
			}
		>
			{selectedTab === "waiting" ? <WaitingQueue header={tabs} /> : <HandoverLog header={tabs} />}
		</Screen>
	)
}
