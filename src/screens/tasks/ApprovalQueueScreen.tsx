import { getFirstName, joinDetails, MAX_TASKS_PER_CALL } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { ApprovalRow } from "../../components/tasks/ApprovalRow"
import { ApproveAllSheet } from "../../components/tasks/ApproveAllSheet"
import { Button } from "../../components/ui/Button"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { Screen } from "../../components/ui/Screen"
import { type QueueItem, useApprovalQueue } from "../../hooks/tasks/useApprovals"
import { useQueueActions } from "../../hooks/tasks/useQueueActions"
import { useLocale } from "../../hooks/useLocale"

export function ApprovalQueueScreen(): ReactElement {
	const { t, language } = useLocale()
	const queue = useApprovalQueue()
	const { declineItem } = useQueueActions()
	const [batchItems, setBatchItems] = useState<QueueItem[] | null>(null)
	const [itemToDecline, setItemToDecline] = useState<QueueItem | null>(null)
	const taskItems = (queue.data ?? []).filter(({ kind }) => kind === "task").slice(0, MAX_TASKS_PER_CALL)

	return (
		<Screen
			title={t("tasks.queue.title")}
			isScrollable={false}
			offlineMessage={t("tasks.queue.offlineMessage")}
			footer={
				taskItems.length > 1 && (
					<Button
						label={t("tasks.queue.approveAll")}
						detail={t("tasks.count", { count: taskItems.length })}
						requiresNetwork
						onPress={() => setBatchItems(taskItems)}
					/>
				)
			}
		>
			<PagedList
				result={queue}
				renderRow={(item) => <ApprovalRow key={item.id} {...item} onDecline={setItemToDecline} />}
				empty={
					<EmptyState
						illustration="partyPopper"
						satellites={["checkMarkButton", "wrappedGift", "star"]}
						title={t("tasks.queue.emptyTitle")}
						message={t("tasks.queue.emptyMessage")}
					/>
				}
			/>
			{batchItems && <ApproveAllSheet items={batchItems} onClose={() => setBatchItems(null)} />}
			{itemToDecline && (
				<ConfirmSheet
					isVisible
					isDestructive
					illustration={itemToDecline.illustration}
					title={t("tasks.queue.declineTitle")}
					message={joinDetails(getFirstName(itemToDecline.childName), itemToDecline.title[language])}
					confirmLabel={t("common.decline")}
					onConfirm={() => declineItem(itemToDecline)}
					onClose={() => setItemToDecline(null)}
				/>
			)}
		</Screen>
	)
}
