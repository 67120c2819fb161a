import "./routeTypes"
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { Portal } from "react-native-paper"
import { theme } from "../helpers/theme"
import { showErrorToast } from "../helpers/toasts"
import { useLocale } from "../hooks/useLocale"
import { useDeepLinkStore } from "../stores/deepLink"
import { selectChild } from "../stores/session"
import { clearBlockedAction } from "../stores/shortfall"
import { getRecordLink, resolveDeepLink } from "./deepLinks"
import type { RouteTable, TabRoute } from "./routeTable"
import { renderScreenLayout } from "./screenLayout"
import { TabBar } from "./TabBar"

const Stack = createNativeStackNavigator()
const Tab = createBottomTabNavigator()
const navigationTheme = {
	...DefaultTheme,
	colors: { ...DefaultTheme.colors, background: theme.colors.background },
}

function TabNavigator({ tabRoutes }: { tabRoutes: TabRoute[] }): ReactElement {
	return (
		<Tab.Navigator
			initialRouteName={tabRoutes.find(({ tab }) => tab.position === "home")?.name}
			backBehavior="initialRoute"
			screenOptions={{ headerShown: false }}
			screenLayout={renderScreenLayout}
			tabBar={(props) => <TabBar {...props} tabRoutes={tabRoutes} />}
		>
			{tabRoutes.map(({ name, component }) => (
				<Tab.Screen key={name} name={name} component={component} />
			))}
		</Tab.Navigator>
	)
}

type Props = {
	routeTable: RouteTable
	/** Components that stay mounted on every screen. */
	children?: ReactNode
}

export function AppNavigator({ routeTable, children }: Props): ReactElement {
	const { t, direction } = useLocale()
	const navigationRef = useNavigationContainerRef()
	const [isReady, setIsReady] = useState(false)
	const pendingLink = useDeepLinkStore((state) => state.pendingLink)
	const { tabRoutes, stackRoutes } = routeTable
	const hasTabs = tabRoutes.length > 0

	useEffect(() => () => useDeepLinkStore.setState({ openRecordLink: null }), [])

	useEffect(() => {
		if (!isReady || !pendingLink) return
		const resolvedLink = resolveDeepLink(pendingLink, routeTable)
		// Before sign-in, the link waits for the navigator that may have its screen.
		if (!resolvedLink && !hasTabs) return

		useDeepLinkStore.setState({ pendingLink: null })
		if (!resolvedLink) return showErrorToast(t("errors.not-found"))
		if (resolvedLink.childId) selectChild(resolvedLink.childId)
		// The low-balance sheet belongs to no screen, so it would stay above the new one.
		clearBlockedAction()
		navigationRef.dispatch(resolvedLink.action)
	}, [isReady, pendingLink, routeTable, hasTabs, navigationRef, t])

	return (
		<NavigationContainer
			ref={navigationRef}
			direction={direction}
			theme={navigationTheme}
			onReady={() => setIsReady(true)}
			onStateChange={() =>
				useDeepLinkStore.setState({
					openRecordLink: getRecordLink(navigationRef.getCurrentRoute(), routeTable),
				})
			}
		>
			<Portal.Host>
				<Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
					{hasTabs && <Stack.Screen name="Tabs">{() => <TabNavigator tabRoutes={tabRoutes} />}</Stack.Screen>}
					{stackRoutes.map(({ name, component, options }) => (
						<Stack.Screen key={name} name={name} component={component} options={options} />
					))}
				</Stack.Navigator>
				{isReady && children}
			</Portal.Host>
		</NavigationContainer>
	)
}
