import { chatBlocksCollection, getChatBlockId, type InboxEntry } from "@najma/domain"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../useCallFunction"
import { useOptionalDocument } from "../useLiveQuery"
import { useLocale } from "../useLocale"

type ContactBlock = {
	isBlockedByUser: boolean
	isBlockedByContact: boolean
	setBlocked: (isBlocked: boolean) => Promise<void>
}

/** Until the block has loaded, nobody counts as blocked; the server still rejects a blocked message. */
export function useContactBlock({ threadId, ownerId, contactId, contactName }: InboxEntry): ContactBlock {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const blockerIds =
		useOptionalDocument(chatBlocksCollection, getChatBlockId(threadId)).data?.blockerIds ?? []

	async function setBlocked(isBlocked: boolean): Promise<void> {
		await callFunction("setContactBlocked", { threadId, isBlocked })
		showSuccessToast(t(isBlocked ? "chat.block.done" : "chat.block.unblocked", { name: contactName }))
	}

	return {
		isBlockedByUser: blockerIds.includes(ownerId),
		isBlockedByContact: blockerIds.includes(contactId),
		setBlocked,
	}
}
