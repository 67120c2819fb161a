import type { OperationName } from "@najma/domain"
import { useStore } from "zustand"
import { useShallow } from "zustand/react/shallow"
import type { Outbox, OutboxItem } from "../stores/outbox"
import { useAccount } from "./useAccount"

export function useOutbox(): Pick<Outbox, "enqueueItem" | "retryItem" | "removeItem"> {
	return useAccount().outbox
}

/** Returns the unsent items of one operation, oldest first. */
export function useOutboxItems<Name extends OperationName>(operation: Name): OutboxItem<Name>[] {
	const { store } = useAccount().outbox
	const items = useStore(
		store,
		useShallow((state) => state.items.filter((item) => item.operation === operation)),
	)
	return items as OutboxItem<Name>[]
}

export function useUnsentItemCount(): number {
	return useStore(useAccount().outbox.store, (state) => state.items.length)
}
