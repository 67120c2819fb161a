import { type Clock, DEEP_LINK_PREFIX, type Language } from "@najma/domain"
import { act, cleanupAsync, renderAsync, screen } from "@testing-library/react-native"
import { CheckoutOverlays } from "../../dev/controls/CheckoutOverlays"
import type { EmulatorClient } from "../../dev/emulators/connectClient"
import { createFakeServices, type FakeServices } from "../../dev/fakes/createFakeServices"
import { App } from "../../src/App"
import { useDeepLinkStore } from "../../src/stores/deepLink"
import { setLanguage } from "../../src/stores/locale"
import { closeTestClient, connectTestClient } from "./client"

type Options = {
	/** Signed out when omitted. */
	user?: { id: string }
	/** A deep link path to open, as if a tapped push launched the app. */
	path?: string
	language?: Language
	clock?: Clock
	isOffline?: boolean
	/** Adjusts or spies on the fakes before the app starts. */
	prepareServices?: (services: FakeServices) => void
}

let runningClient: EmulatorClient | null = null

async function closeApp() {
	await cleanupAsync()
	if (runningClient) await closeTestClient(runningClient)
	runningClient = null
	useDeepLinkStore.setState({ pendingLink: null })
}

afterEach(closeApp)

/** Starts the whole app against the emulators. A second call in one test is a restart: only AsyncStorage remains. */
export async function renderApp({
	user,
	path,
	language = "en",
	clock,
	isOffline = false,
	prepareServices,
}: Options = {}) {
	await closeApp()
	runningClient = await connectTestClient(user)
	const services = createFakeServices(runningClient, clock)
	setLanguage(language)
	if (path) services.pushGateway.setLaunchLink(DEEP_LINK_PREFIX + path)
	if (isOffline) await services.networkMonitor.setConnected(false)
	prepareServices?.(services)

	await renderAsync(
		<>
			<App services={services} />
			<CheckoutOverlays services={services} />
		</>,
	)
	await screen.findAllByRole("heading")
	return {
		services,
		setConnected: (isConnected: boolean) => act(() => services.networkMonitor.setConnected(isConnected)),
	}
}
