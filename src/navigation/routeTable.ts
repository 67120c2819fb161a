import type { User } from "@najma/domain"
import type { ComponentType } from "react"
import type { EntryStage, ScreenDefinition, TabDefinition } from "./screenDefinition"
import { screenDefinitions } from "./screens"

const MAX_SIDE_TAB_COUNT = 4

export type Route = Omit<ScreenDefinition, "component"> & { name: string; component: ComponentType }
export type TabRoute = Route & { tab: TabDefinition }
export type RouteTable = { tabRoutes: TabRoute[]; stackRoutes: Route[] }

function getRoutes(grants: string[]): Route[] {
	return Object.entries<ScreenDefinition>(screenDefinitions)
		.filter(([, { access }]) => access.some((grant) => grants.includes(grant)))
		.map(([name, definition]) => ({ ...definition, name, component: definition.component as ComponentType }))
}

/** Returns at most five tabs with home in the centre. The last tab, Settings, always stays. */
function selectTabRoutes(routes: Route[]): TabRoute[] {
	const candidates = routes.filter((route): route is TabRoute => route.tab !== undefined)
	const homeTabs = candidates.filter(({ tab }) => tab.position === "home")
	const sideTabs = candidates
		.filter(({ tab }) => tab.position !== "home")
		.sort((first, second) => Number(first.tab.position) - Number(second.tab.position))
		.filter((_, index, all) => index < MAX_SIDE_TAB_COUNT - 1 || index === all.length - 1)
	const middleIndex = Math.floor(sideTabs.length / 2)
	return [...sideTabs.slice(0, middleIndex), ...homeTabs, ...sideTabs.slice(middleIndex)]
}

export function getStageRouteTable(stage: EntryStage): RouteTable {
	return { tabRoutes: [], stackRoutes: getRoutes([stage]) }
}

/** Returns the screens of a role. A tab that does not fit the bar opens in the stack instead. */
export function getUserRouteTable({ role, permissions }: Pick<User, "role" | "permissions">): RouteTable {
	if (role === "staff" && permissions.length === 0) return getStageRouteTable("pendingStaff")
	const routes = getRoutes([role, ...permissions])
	const tabRoutes = selectTabRoutes(routes)
	return {
		tabRoutes,
		stackRoutes: routes.filter(({ name }) => !tabRoutes.some((tabRoute) => tabRoute.name === name)),
	}
}
