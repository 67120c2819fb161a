import {
	childrenCollection,
	type FamilyUser,
	type HandlerInput,
	type TaskReference,
	tasksCollection,
} from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"
import type { Transaction } from "../core/transaction"
import { completeApproval } from "./completeApproval"
import { applyTaskTransition } from "./taskTransition"

export function prefetchApprovalDocuments(
	reader: DocumentReader,
	{ taskId, childId }: TaskReference,
): Promise<unknown>[] {
	return [reader.find(tasksCollection, taskId), reader.find(childrenCollection, childId)]
}

export function approveTask(
	transaction: Transaction,
	{ bonusStars, ...input }: HandlerInput<"approveTask">,
	caller: FamilyUser,
): Promise<void> {
	return applyTaskTransition(transaction, caller, { ...input, type: "approved" }, (_, { task, child }) =>
		completeApproval(transaction, caller, { task: { ...task, bonusStars }, child }),
	)
}
