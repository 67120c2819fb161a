import {
	type Child,
	type Collection,
	queryDayTasks,
	queryTaskSeries,
	type StoredDocument,
	type Task,
	type TaskSeries,
} from "@najma/domain"
import { useChildren } from "../family/useChildren"
import { combineResults, type LiveResult, useLiveDocument, useLiveQuery } from "../useLiveQuery"

export function useDayTasks(child: Child, dueDate: string): LiveResult<Task[]> {
	return useLiveQuery(queryDayTasks(child.familyId, child.id, dueDate))
}

export function useTaskSeries(child: Child): LiveResult<TaskSeries[]> {
	return useLiveQuery(queryTaskSeries(child.familyId, child.id))
}

/** Returns a task or series together with the child whom it belongs to. */
export function useChildRecord<T extends StoredDocument & { childId: string }>(
	collection: Collection<T>,
	id: string,
): LiveResult<{ record: T; child: Child }> {
	const result = combineResults({ record: useLiveDocument(collection, id), children: useChildren() })
	const record = result.data?.record
	const child = result.data?.children.find((candidate) => candidate.id === record?.childId)
	return { ...result, data: record && child && { record, child } }
}
