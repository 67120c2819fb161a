import type { Child, Collection, StoredDocument } from "@najma/domain"
import { useChildren } from "../family/useChildren"
import { combineResults, type LiveResult, useLiveDocument } from "../useLiveQuery"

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
