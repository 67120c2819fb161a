import { signOut } from "firebase/auth"
import { useServices } from "../useServices"

/** Returns a function that signs out at once. Ending the session clears the account's data from the phone. */
export function useSignOut(): () => Promise<void> {
	const { auth } = useServices()
	return () => signOut(auth)
}
