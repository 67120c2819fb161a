import type { SignUpDraft } from "@najma/domain"
import { create } from "zustand"
import { useSessionStore } from "./session"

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

// A draft must not reach the next account that signs in on this phone.
useSessionStore.subscribe((session, previousSession) => {
	if (session.userId === null && previousSession.userId !== null) endAccountTransition()
})
