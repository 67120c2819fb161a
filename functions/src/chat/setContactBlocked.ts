import { chatBlocksCollection, getChatBlockId, type HandlerInput, parseThreadId } from "@najma/domain"
import type { UserContext } from "../core/context"
import { findOpenThread, getOwnInboxEntry, requireThreadParticipant } from "./threadEntries"

/** Adds or removes the caller's own block. The document exists only while someone blocks. */
export async function setContactBlocked(
	{ threadId, isBlocked }: HandlerInput<"setContactBlocked">,
	{ database, caller }: UserContext,
): Promise<void> {
	requireThreadParticipant(caller, threadId)
	// An open thread has no stored entry before its first message; a closed one must have one.
	if (!(await findOpenThread(database, threadId))) await getOwnInboxEntry(database, caller, threadId)
	const { adultId, teacherId } = parseThreadId(threadId)
	const blockId = getChatBlockId(threadId)

	await database.runTransaction(async (transaction) => {
		const block = await transaction.find(chatBlocksCollection, blockId)
		const otherBlockerIds = block?.blockerIds.filter((blockerId) => blockerId !== caller.id) ?? []
		const blockerIds = isBlocked ? [...otherBlockerIds, caller.id] : otherBlockerIds
		if (blockerIds.length > 0)
			transaction.set(chatBlocksCollection, { id: blockId, adultId, teacherId, blockerIds })
		else transaction.delete(chatBlocksCollection, blockId)
	})
}
