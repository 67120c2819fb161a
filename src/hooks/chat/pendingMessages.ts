import type { OutboxItem } from "../../stores/outbox"

export type MessageItem = OutboxItem<"sendMessage">

/**
 * Returns the items that need a bubble of their own, oldest first. A call's reply and its snapshot arrive in either
 * order, so an item stays after it leaves the outbox, and goes as soon as `storedIds` holds its message.
 */
export function getPendingItems(
	previousItems: MessageItem[],
	outboxItems: MessageItem[],
	storedIds: Set<string>,
): MessageItem[] {
	// Messages are stored in order, so those before a stored one are stored too, even outside the loaded page.
	const lastStoredIndex = previousItems.findLastIndex(({ id }) => storedIds.has(id))
	// An item that left the outbox with an error was deleted, not sent.
	const acceptedItems = previousItems
		.slice(lastStoredIndex + 1)
		.filter(({ id, error }) => error === null && !outboxItems.some((item) => item.id === id))
	return [...acceptedItems, ...outboxItems.filter(({ id }) => !storedIds.has(id))]
}
