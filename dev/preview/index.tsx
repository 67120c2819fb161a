import { registerRootComponent } from "expo"
import { browserLocalPersistence, initializeAuth } from "firebase/auth"
import { Dimensions } from "react-native"
import { setLanguage } from "../../src/stores/locale"
import { resetSession } from "../../src/stores/session"
import { switchAccount } from "../controls/switchAccount"
import { connectClient, flushUnsubscribes } from "../emulators/connectClient"
import { DEFAULT_PORTS, LOOPBACK_HOST } from "../emulators/ports"
import { createFakeServices } from "../fakes/createFakeServices"
import { browserFiles } from "./browserFiles"
import { browserPhotoPicker } from "./browserPhotoPicker"
import type { PreviewApi } from "./previewApi"
import { PreviewPage } from "./PreviewPage"

const address = {
	host: location.hostname === "localhost" ? LOOPBACK_HOST : location.hostname,
	portOffset: Number(location.port) - DEFAULT_PORTS.preview,
}
const client = connectClient(address, (app) => initializeAuth(app, { persistence: browserLocalPersistence }))
const services = { ...createFakeServices(client), ...browserFiles, photoPicker: browserPhotoPicker }

globalThis.najmaPreview = {
	services,
	setLanguage,
	setFontScale(fontScale) {
		Dimensions.get("window").fontScale = fontScale
	},
	switchAccount: (userId) => switchAccount(services, userId),
	async closeApp() {
		// Ending the local session unmounts every listener, without the reconnection that a sign-out causes.
		resetSession(null)
		await new Promise(requestAnimationFrame)
		await flushUnsubscribes(client)
	},
} satisfies PreviewApi

registerRootComponent(() => <PreviewPage services={services} />)
