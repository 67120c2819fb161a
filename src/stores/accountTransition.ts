import type { SignUpDraft } from "@najma/domain"
import { create } from "zustand"

type AccountTransition = { signUpDraft: SignUpDraft | null; isDeleting: boolean }

const NO_TRANSITION: AccountTransition = { signUpDraft: null, isDeleting: false }

/**
 * Why the signed-in user has no profile. The navigator unmounts the sign-up and deletion forms before their work
 * is done, so this state lives outside them.
 */
export const useAccountTransitionStore = create(() => NO_TRANSITION)

export function endAccountTransition(): void {
	useAccountTransitionStore.setState(NO_TRANSITION)
}
