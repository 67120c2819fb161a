import { AppError, getClaims, hasCurrentClaims, type User, usersCollection } from "@najma/domain"
import { signOut } from "firebase/auth"
import { useEffect } from "react"
import useSWR from "swr"
import { showErrorToast } from "../../helpers/toasts"
import { callFunction } from "../../services/backend"
import type { Services } from "../../services/services"
import { useSessionStore } from "../../stores/session"
import { type LiveResult, useOptionalDocument } from "../useLiveQuery"
import { useLocale } from "../useLocale"
import { useServices } from "../useServices"

/** Makes the ID token's claims equal the profile's, and records them in the session. */
async function syncClaims({ auth, backend }: Services, user: User): Promise<void> {
	await auth.authStateReady()
	const authUser = auth.currentUser
	if (authUser?.uid !== user.id) return
	if (!hasCurrentClaims(user, (await authUser.getIdTokenResult()).claims)) {
		await callFunction(backend, "refreshClaims", {})
		await authUser.getIdToken(true)
	}
	if (useSessionStore.getState().userId === user.id) useSessionStore.setState({ claims: getClaims(user) })
}

/**
 * Returns the profile once the ID token agrees with it; a listener that starts earlier would be denied.
 * The data is null for an account whose sign-up was interrupted.
 */
export function useProfile(userId: string): LiveResult<User | null> {
	const { t } = useLocale()
	const services = useServices()
	const profile = useOptionalDocument(usersCollection, userId)
	const tokenClaims = useSessionStore((state) => state.claims)
	const staleUser = profile.data && !hasCurrentClaims(profile.data, tokenClaims) ? profile.data : null
	const claimsSync = useSWR<void, unknown, User | null>(
		staleUser,
		(user: User) => syncClaims(services, user),
		{ dedupingInterval: 0 },
	)

	// Rules deny a child's profile once the owner has signed the child out or removed them.
	const isSessionRevoked = profile.error?.code === "permission-denied"
	const isChild = profile.data?.role === "child"
	useEffect(() => {
		if (!isSessionRevoked || services.auth.currentUser?.uid !== userId) return
		if (isChild) showErrorToast(t("auth.signOut.byParent"))
		void signOut(services.auth)
	}, [isSessionRevoked, isChild, services, userId, t])

	if (!staleUser) return profile
	const error = claimsSync.error ? new AppError("network", String(claimsSync.error)) : undefined
	return { data: undefined, error, isLoading: !error, retryQuery: () => void claimsSync.mutate() }
}
