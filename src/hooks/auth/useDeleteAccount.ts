import { reauthenticateUser } from "../../services/auth"
import { endAccountTransition, useAccountTransitionStore } from "../../stores/accountTransition"
import { useSignOut } from "../session/useSignOut"
import { useCallFunction } from "../useCallFunction"
import { useServices } from "../useServices"

export function useDeleteAccount(): (password: string) => Promise<void> {
	const { auth } = useServices()
	const callFunction = useCallFunction()
	const signOut = useSignOut()

	return async (password) => {
		await reauthenticateUser(auth, password)
		useAccountTransitionStore.setState({ isDeleting: true })
		try {
			await callFunction("deleteAccount", {})
			await signOut()
		} finally {
			endAccountTransition()
		}
	}
}
