import { buildDeepLink, DEEP_LINK_PREFIX } from "@najma/domain"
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

/** Returns the link of a screen whose path names a record, such as one chat thread; null for any other screen. */
export function getRecordLink(
	screen: { name: string; params?: object } | undefined,
	{ stackRoutes }: RouteTable,
): string | null {
	const path = stackRoutes.find(({ name }) => name === screen?.name)?.path
	if (!path?.includes(":") || path.includes("?")) return null
	return buildDeepLink(path, { ...screen?.params })
}
