import { DEEP_LINK_PREFIX } from "@najma/domain"
import { getStateFromPath, type NavigationAction, StackActions } from "@react-navigation/native"
import type { RouteTable } from "./routeTable"

type ResolvedLink = { action: NavigationAction; childId: string | null }

/** Returns how to open `link` among the screens of `routeTable`, or null when none of them has its path. */
export function resolveDeepLink(link: string, { tabRoutes, stackRoutes }: RouteTable): ResolvedLink | null {
	const [path = "", childId = null] = link.slice(DEEP_LINK_PREFIX.length).split("?child=")
	const linkedRoutes = [...tabRoutes, ...stackRoutes].filter((route) => route.path !== undefined)
	const screens = Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path]))
	const [target] = getStateFromPath(path, { screens })?.routes ?? []
	if (!target || !(target.name in screens)) return null

	const isTab = tabRoutes.some(({ name }) => name === target.name)
	const action = isTab
		? StackActions.popTo("Tabs", { screen: target.name, params: target.params })
		: StackActions.push(target.name, target.params)
	return { action, childId }
}
