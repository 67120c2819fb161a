import { getFirstName, type OperationInput, type TaskReference } from "@najma/domain"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../useCallFunction"
import { useLocale } from "../useLocale"
import { useFundedAction } from "../wallet/useFundedAction"

type ApprovalRequest = {
	/** "markTaskDone" approves a task that the child has not submitted. */
	operation: "approveTask" | "markTaskDone"
	input: OperationInput<"approveTask">
	title: string
	childName: string
	/** Runs after the approval, which follows a top-up when the wallet was short. */
	onApproved?: () => void
}

type TaskApproval = {
	approveTask: (request: ApprovalRequest) => Promise<void>
	undoApproval: (reference: TaskReference) => Promise<void>
}

export function useTaskApproval(): TaskApproval {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()

	async function undoApproval(reference: TaskReference): Promise<void> {
		await callFunction("undoTaskApproval", reference)
		showSuccessToast(t("tasks.review.undone"))
	}

	function approveTask({ operation, input, title, childName, onApproved }: ApprovalRequest): Promise<void> {
		const approvedReference = { taskId: input.taskId, childId: input.childId, revision: input.revision + 1 }
		return runFundedAction(
			async () => {
				await callFunction(operation, input)
				showSuccessToast(t("tasks.review.approved", { title }), {
					label: t("common.undo"),
					onPress: () => undoApproval(approvedReference),
				})
				onApproved?.()
			},
			t("tasks.review.rewardOf", { name: getFirstName(childName) }),
		)
	}

	return { approveTask, undoApproval }
}
