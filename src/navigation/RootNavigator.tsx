import type { ReactElement } from "react"
import { SWRConfig } from "swr"
import { ErrorBoundary } from "../components/ui/ErrorBoundary"
import { LaunchView } from "../components/ui/LaunchView"
import { usePushUnregistration } from "../hooks/notifications/usePushUnregistration"
import { useLoadedAccount } from "../hooks/session/useLoadedAccount"
import { useProfile } from "../hooks/session/useProfile"
import { useServerReachability } from "../hooks/session/useServerReachability"
import { AccountContext } from "../hooks/useAccount"
import { subscribeToReconnect } from "../stores/connectivity"
import { useSessionStore } from "../stores/session"
import { AppNavigator } from "./AppNavigator"
import { RoleNavigator } from "./RoleNavigator"
import { getStageRouteTable } from "./routeTable"

const SIGNED_OUT_ROUTES = getStageRouteTable("signedOut")
const NO_PROFILE_ROUTES = getStageRouteTable("noProfile")

function ProfileNavigator({ userId }: { userId: string }): ReactElement {
	useServerReachability(userId)
	const { data: user, error, retryQuery } = useProfile(userId)

	if (user === undefined) return <LaunchView error={error} onRetry={retryQuery} />
	if (user === null) return <AppNavigator routeTable={NO_PROFILE_ROUTES} />
	return <RoleNavigator user={user} />
}

function AccountNavigator({ userId }: { userId: string }): ReactElement {
	const account = useLoadedAccount(userId)
	if (!account) return <LaunchView />

	return (
		<AccountContext value={account}>
			<SWRConfig value={{ provider: () => account.queryCache, initReconnect: subscribeToReconnect }}>
				<ErrorBoundary Fallback={LaunchView}>
					<ProfileNavigator userId={userId} />
				</ErrorBoundary>
			</SWRConfig>
		</AccountContext>
	)
}

function SignedOutNavigator(): ReactElement {
	usePushUnregistration()
	return <AppNavigator routeTable={SIGNED_OUT_ROUTES} />
}

export function RootNavigator(): ReactElement {
	const userId = useSessionStore((state) => state.userId)
	// The key remounts the whole data layer, so that nothing of one account reaches the next.
	return userId ? <AccountNavigator key={userId} userId={userId} /> : <SignedOutNavigator />
}
