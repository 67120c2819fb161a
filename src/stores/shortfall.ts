import type { Shortfall } from "@najma/domain"
import { create } from "zustand"

/** An action that failed for lack of money, kept so that it can run again once the money is there. */
export type BlockedAction = { shortfall: Shortfall; costLabel?: string; retryAction: () => Promise<void> }

export const useShortfallStore = create<{ blockedAction: BlockedAction | null }>(() => ({
	blockedAction: null,
}))

export function setBlockedAction(blockedAction: BlockedAction | null): void {
	useShortfallStore.setState({ blockedAction })
}
