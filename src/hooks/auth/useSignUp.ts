import type { SignUpValues } from "@najma/domain"
import { createAuthUser, sendVerificationLink } from "../../services/auth"
import { endAccountTransition, useAccountTransitionStore } from "../../stores/accountTransition"
import { useLanguage } from "../useLocale"
import { useServices } from "../useServices"

/** Returns a function that creates the Auth user. FinishSignUpScreen then creates the profile from the draft. */
export function useSignUp(): (values: SignUpValues) => Promise<void> {
	const { auth } = useServices()
	const language = useLanguage()

	return async ({ role, name, phone, email, password }) => {
		useAccountTransitionStore.setState({ signUpDraft: { role, name, phone } })
		try {
			await createAuthUser(auth, email, password)
		} catch (error) {
			endAccountTransition()
			throw error
		}
		// The account exists either way, and VerifyEmailNotice offers to send the link again.
		await sendVerificationLink(auth, language).catch(console.warn)
	}
}
