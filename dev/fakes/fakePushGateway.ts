import type { PushGateway, PushMessage } from "../../src/services/pushGateway"
import { createEmitter } from "./createEmitter"

export type FakePushGateway = PushGateway & {
	receivePush: (message: PushMessage) => void
	tapPush: (deepLink: string) => void
	/** Makes the next start of the app behave as if a tapped push launched it. */
	setLaunchLink: (deepLink: string) => void
}

export function createFakePushGateway(): FakePushGateway {
	const receivedPushes = createEmitter<PushMessage>()
	const tappedLinks = createEmitter<string>()
	let isPermissionGranted = false
	let launchLink: string | null = null

	return {
		getPermission: async () => (isPermissionGranted ? "granted" : "undetermined"),
		async register() {
			isPermissionGranted = true
			return "fake-device-token"
		},
		unregister: async () => undefined,
		onReceive: receivedPushes.addListener,
		onOpen(handler) {
			if (launchLink) handler(launchLink)
			launchLink = null
			return tappedLinks.addListener(handler)
		},
		receivePush: receivedPushes.emitValue,
		tapPush: tappedLinks.emitValue,
		setLaunchLink(deepLink) {
			launchLink = deepLink
		},
	}
}
