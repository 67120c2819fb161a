import type { Shortfall } from "@najma/domain"
import { create } from "zustand"

/** An action that failed for lack of money, kept so that it can run again once the money is there. */
export type BlockedAction = { shortfall: Shortfall; costLabel?: string; retryAction: () => Promise<void> }

export const useShortfallStore = create<{ blockedAction: BlockedAction | null }>(() => ({
	blockedAction: null,
}))

export function setBlockedAction(blockedAction: BlockedAction): void {
	useShortfallStore.setState({ blockedAction })
}

export function clearBlockedAction(): void {
	useShortfallStore.setState({ blockedAction: null })
}

export function resumeBlockedAction({ retryAction }: BlockedAction): Promise<void> {
	clearBlockedAction()
	return retryAction()
}
