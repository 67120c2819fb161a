import { useNavigation } from "@react-navigation/native"
import { showSuccessToast } from "../../helpers/toasts"
import { selectChild } from "../../stores/session"
import { useCallFunction } from "../useCallFunction"
import { useLocale } from "../useLocale"
import { useFundedAction } from "../wallet/useFundedAction"
import { getQueueItemTaskReference, type QueueItem } from "./useApprovals"
import { useTaskApproval } from "./useTaskApproval"

type QueueActions = {
	approveItem: (item: QueueItem) => Promise<void>
	/** For every kind but tasks, which are rejected with a note on the review screen. */
	declineItem: (item: QueueItem) => Promise<void>
	openItem: (item: QueueItem) => void
}

export function useQueueActions(): QueueActions {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const { approveTask } = useTaskApproval()

	async function decideRequest(
		{ kind, refId, revision, title }: QueueItem,
		isApproved: boolean,
	): Promise<void> {
		if (kind === "gift") await callFunction("decideRedemption", { giftId: refId, revision, isApproved })
		else if (kind === "goal") await callFunction("decideGoalReward", { goalId: refId, isApproved })
		else await callFunction("decidePurchase", { purchaseId: refId, isApproved })
		showSuccessToast(
			t(isApproved ? "tasks.review.approved" : "tasks.queue.declined", { title: title[language] }),
		)
	}

	return {
		approveItem(item) {
			const title = item.title[language]
			if (item.kind !== "task") return runFundedAction(() => decideRequest(item, true), title)
			return approveTask({
				operation: "approveTask",
				input: getQueueItemTaskReference(item),
				title,
				childName: item.childName,
			})
		},
		declineItem: (item) => decideRequest(item, false),
		openItem({ kind, refId, childId }) {
			if (kind === "task") return navigation.navigate("TaskDetail", { taskId: refId })
			if (kind === "purchase") return navigation.navigate("PurchaseDetail", { purchaseId: refId })
			selectChild(childId)
			navigation.navigate("Rewards")
		},
	}
}
