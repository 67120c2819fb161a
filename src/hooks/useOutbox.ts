import type { OperationName } from "@najma/domain"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import type { Outbox, OutboxItem } from "../stores/outbox"
import { useAccount } from "./useAccount"

export function useOutbox(): Pick<Outbox, "enqueueItem" | "retryItem" | "removeItem"> {
	return useAccount().outbox
}

/** Returns the unsent items of one operation, oldest first. Only a change to a matching item renders again. */
export function useOutboxItems<Name extends OperationName>(
	operation: Name,
	matchesItem: (item: OutboxItem<Name>) => boolean = () => true,
): OutboxItem<Name>[] {
	return useStore(
		useAccount().outbox.store,
		useShallow((state) => {
			const items = state.items.filter((item) => item.operation === operation) as OutboxItem<Name>[]
			return items.filter(matchesItem)
		}),
	)
}

export function useUnsentItemCount(): number {
	return useStore(useAccount().outbox.store, (state) => state.items.length)
}
