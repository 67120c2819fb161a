import type { User } from "@najma/domain"
import { type ReactElement, useMemo } from "react"
import { DismissalRuntime } from "../components/dismissal/DismissalRuntime"
import { NotificationsRuntime } from "../components/notifications/NotificationsRuntime"
import { TasksRuntime } from "../components/tasks/TasksRuntime"
import { WalletRuntime } from "../components/wallet/WalletRuntime"
import { useBackgroundSync } from "../hooks/session/useBackgroundSync"
import { CurrentUserContext } from "../hooks/useCurrentUser"
import { AppNavigator } from "./AppNavigator"
import { getUserRouteTable } from "./routeTable"

export function RoleNavigator({ user }: { user: User }): ReactElement {
	useBackgroundSync(user)
	const routeTable = useMemo(() => getUserRouteTable(user), [user])
	const isAdult = user.role === "parent" || user.role === "guardian"

	return (
		<CurrentUserContext value={user}>
			<AppNavigator routeTable={routeTable}>
				<NotificationsRuntime />
				{isAdult && <DismissalRuntime />}
				{isAdult && <WalletRuntime />}
				{user.role === "child" && <TasksRuntime />}
			</AppNavigator>
		</CurrentUserContext>
	)
}
