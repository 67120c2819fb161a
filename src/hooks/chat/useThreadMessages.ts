import {
	type AppError,
	getDeliveryState,
	type InboxEntry,
	type Message,
	type MessageState,
	queryThreadMessages,
} from "@najma/domain"
import { useState } from "react"
import { shallow } from "zustand/shallow"
import { getOutboxError } from "../../stores/outbox"
import { type PagedResult, usePagedQuery } from "../usePagedQuery"
import { getPendingItems, type MessageItem } from "./pendingMessages"
import { useUnsentMessages } from "./useUnsentMessages"

export type ThreadMessage = Pick<Message, "id" | "text" | "sentAt"> & {
	/** Null for a received message. */
	state: MessageState | null
	error: AppError | null
}

function convertPendingItem(item: MessageItem, isInOutbox: boolean): ThreadMessage {
	const unsentState = item.error ? "failed" : "queued"
	return {
		id: item.id,
		text: item.input.text,
		sentAt: item.createdAt,
		// An item leaves the outbox only once the server has stored it.
		state: isInOutbox ? unsentState : "sent",
		error: getOutboxError(item),
	}
}

function convertStoredMessage(
	{ id, text, sentAt, senderId, sequence }: Message,
	entry: InboxEntry,
): ThreadMessage {
	return {
		id,
		text,
		sentAt,
		state: senderId === entry.ownerId ? getDeliveryState(entry, sequence) : null,
		error: null,
	}
}

/** Returns the thread's unsent and stored messages, newest first. `history` is the state of the stored ones. */
export function useThreadMessages(entry: InboxEntry): {
	messages: ThreadMessage[]
	history: PagedResult<Message>
} {
	const history = usePagedQuery(queryThreadMessages(entry.ownerKey, entry.threadId))
	const storedMessages = history.data ?? []
	const outboxItems = useUnsentMessages(entry.threadId)
	const [previousItems, setPreviousItems] = useState<MessageItem[]>([])

	const pendingItems = getPendingItems(
		previousItems,
		outboxItems,
		new Set(storedMessages.map(({ id }) => id)),
	)
	if (!shallow(pendingItems, previousItems)) setPreviousItems(pendingItems)

	return {
		history,
		messages: [
			...pendingItems.map((item) => convertPendingItem(item, outboxItems.includes(item))).reverse(),
			...storedMessages.map((message) => convertStoredMessage(message, entry)),
		],
	}
}
