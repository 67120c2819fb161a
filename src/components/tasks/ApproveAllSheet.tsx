import { AppError, getFirstName, joinDetails, type OperationOutput } from "@najma/domain"
import * as Haptics from "expo-haptics"
import { type ReactElement, useState } from "react"
import { getErrorMessage } from "../../helpers/errorMessages"
import { getQueueItemReward, getQueueItemTaskReference, type QueueItem } from "../../hooks/tasks/useApprovals"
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
	/** The tasks as they were when the sheet opened, so that what is approved is what the total showed. */
	items: QueueItem[]
	onClose: () => void
}

function ChildTotals({ items }: Pick<Props, "items">): ReactElement {
	const { t } = useLocale()
	const { formatRewards } = useTaskText()
	const children = [...new Map(items.map(({ child }) => [child.id, child])).values()]
	return (
		<RowGroup variant="muted">
			{children.map((child) => {
				const childItems = items.filter(({ childId }) => childId === child.id)
				const details = joinDetails(
					t("tasks.count", { count: childItems.length }),
					formatRewards(childItems.map(getQueueItemReward)),
				)
				return (
					<ListRow
						key={child.id}
						title={getFirstName(child.name)}
						subtitle={details}
						leading={<Avatar person={child} size={40} />}
					/>
				)
			})}
			<ValueRow
				label={t("tasks.queue.total")}
				value={formatRewards(items.map(getQueueItemReward)) || t("tasks.noReward")}
			/>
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
								new AppError(failure.code, `taskId=${failure.taskId} was refused`, failure.details),
								language,
							)
						: t("tasks.status.approved")
					return (
						<ListRow
							key={item.id}
							title={item.title[language]}
							subtitle={joinDetails(getFirstName(item.child.name), outcome)}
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
