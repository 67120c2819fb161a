import { AppError, getFirstName, joinDetails, type OperationOutput } from "@najma/domain"
import * as Haptics from "expo-haptics"
import { type ReactElement, useState } from "react"
import { getErrorMessage } from "../../helpers/errorMessages"
import { getQueueItemTaskReference, type QueueItem } from "../../hooks/tasks/useApprovals"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"
import { IconTile } from "../ui/Tile"
import { ValueRow } from "../ui/ValueRow"

type Failures = OperationOutput<"approveTasks">["failures"]

type Props = {
	/** A snapshot from when the sheet opened, so that the approved tasks match the displayed total. */
	items: QueueItem[]
	onClose: () => void
}

function ChildTotals({ items }: Pick<Props, "items">): ReactElement {
	const { t } = useLocale()
	const { formatRewards } = useTaskText()
	const itemPerChild = [...new Map(items.map((item) => [item.childId, item])).values()]
	return (
		<RowGroup variant="muted">
			{itemPerChild.map(({ childId, childName, childPhotoUrl }) => {
				const childItems = items.filter((item) => item.childId === childId)
				const details = joinDetails(t("tasks.count", { count: childItems.length }), formatRewards(childItems))
				return (
					<ListRow
						key={childId}
						title={getFirstName(childName)}
						subtitle={details}
						leading={<Avatar person={{ name: childName, photoUrl: childPhotoUrl }} size={40} />}
					/>
				)
			})}
			<ValueRow label={t("tasks.queue.total")} value={formatRewards(items) || t("tasks.noReward")} />
		</RowGroup>
	)
}

/** Lists the failed tasks first. */
function ApprovalResults({ items, failures }: Pick<Props, "items"> & { failures: Failures }): ReactElement {
	const { t, language } = useLocale()
	const results = items.map((item) => ({
		item,
		failure: failures.find(({ taskId }) => taskId === item.refId),
	}))
	return (
		<RowGroup variant="muted">
			{[...results.filter(({ failure }) => failure), ...results.filter(({ failure }) => !failure)].map(
				({ item, failure }) => {
					const outcome = failure
						? getErrorMessage(
								new AppError(
									failure.code,
									`taskId=${failure.taskId} failed with code=${failure.code}`,
									failure.details,
								),
								language,
							)
						: t("tasks.status.approved")
					return (
						<ListRow
							key={item.id}
							title={item.title[language]}
							subtitle={joinDetails(getFirstName(item.childName), outcome)}
							leading={
								failure ? (
									<IconTile name="alert-circle" tone="red" />
								) : (
									<IconTile name="checkmark-circle" tone="green" />
								)
							}
						/>
					)
				},
			)}
		</RowGroup>
	)
}

export function ApproveAllSheet({ items, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const [failures, setFailures] = useState<Failures | null>(null)

	async function approveItems(): Promise<void> {
		const result = await callFunction("approveTasks", { tasks: items.map(getQueueItemTaskReference) })
		setFailures(result.failures)
		const { Success, Warning } = Haptics.NotificationFeedbackType
		void Haptics.notificationAsync(result.failures.length === 0 ? Success : Warning)
	}

	if (failures === null) {
		return (
			<Sheet isVisible illustration="glowingStar" title={t("tasks.queue.approveAllTitle")} onClose={onClose}>
				<ChildTotals items={items} />
				<Button label={t("tasks.queue.approveAllConfirm")} requiresNetwork onPress={approveItems} />
				<Button label={t("common.notNow")} variant="plain" onPress={onClose} />
			</Sheet>
		)
	}
	return (
		<Sheet
			isVisible
			illustration={failures.length === 0 ? "partyPopper" : "clipboard"}
			title={t("tasks.queue.resultTitle", {
				approvedCount: items.length - failures.length,
				totalCount: items.length,
			})}
			onClose={onClose}
		>
			<ApprovalResults items={items} failures={failures} />
			<Button label={t("common.done")} onPress={onClose} />
		</Sheet>
	)
}
