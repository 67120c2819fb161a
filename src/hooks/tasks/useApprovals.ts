import { type Approval, type CurrencyCode, queryApprovals, type TaskReference } from "@najma/domain"
import { useChildren } from "../family/useChildren"
import { useFamilyUser } from "../useCurrentUser"
import { combineResults, mapResult } from "../useLiveQuery"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"

/** Holds the child's fields by value, since the `Child` object changes with each of its counters. */
export type QueueItem = Approval & { childName: string; childPhotoUrl: string | null; currency: CurrencyCode }

export function getQueueItemTaskReference({ refId, childId, revision }: QueueItem): TaskReference {
	return { taskId: refId, childId, revision }
}

/** Returns the rows that the user may decide, across children. A guardian decides only tasks. */
export function useApprovalQueue(options: { kind?: "task"; pageSize?: number } = {}): PagedResult<QueueItem> {
	const { familyId, role } = useFamilyUser()
	const query = queryApprovals(familyId, role === "parent" ? (options.kind ?? null) : "task")
	const approvalsResult = usePagedQuery({ ...query, limit: options.pageSize ?? query.limit })
	const itemsResult = mapResult(
		combineResults({ approvals: approvalsResult, children: useChildren() }),
		({ approvals, children }) =>
			approvals.flatMap((approval) => {
				const child = children.find(({ id }) => id === approval.childId)
				return child
					? [{ ...approval, childName: child.name, childPhotoUrl: child.photoUrl, currency: child.currency }]
					: []
			}),
	)
	return { ...approvalsResult, ...itemsResult }
}

export function useSubmittedTaskCount(): number {
	const { data: children = [] } = useChildren()
	return children.reduce((sum, { approvalCounts }) => sum + approvalCounts.task, 0)
}

/** Returns the length of the user's whole queue, without loading it. */
export function useApprovalCount(): number {
	const { role } = useFamilyUser()
	const { data: children = [] } = useChildren()
	const submittedTaskCount = useSubmittedTaskCount()
	if (role !== "parent") return submittedTaskCount
	return children
		.flatMap(({ approvalCounts }) => Object.values(approvalCounts))
		.reduce((sum, count) => sum + count, 0)
}
