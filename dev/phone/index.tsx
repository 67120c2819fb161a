import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { createDeviceServices } from "../../src/adapters/createDeviceServices"
import { createPersistentAuth } from "../../src/adapters/persistentAuth"
import { App } from "../../src/App"
import { connectClient } from "../emulators/connectClient"
import { DEFAULT_PORTS } from "../emulators/ports"
import { createFakeServices } from "../fakes/createFakeServices"
import { PhoneShell } from "./PhoneShell"

// The emulators run on the machine that serves this bundle.
const [host = "", metroPort] = (Constants.expoConfig?.hostUri ?? "").split(":")
const client = connectClient(
	{ host, portOffset: Number(metroPort) - DEFAULT_PORTS.metro },
	createPersistentAuth,
)
const fakeServices = createFakeServices(client)
// Only these adapters are real. The others require a vendor, a Maps key, an NFC card, a second device or GPS movement.
const { DatePicker, documentPicker, downloadStore, mediaStore, photoPicker } = createDeviceServices(
	client.auth,
	fakeServices.backend,
)
const services = { ...fakeServices, DatePicker, documentPicker, downloadStore, mediaStore, photoPicker }

registerRootComponent(() => (
	<PhoneShell services={fakeServices}>
		<App services={services} />
	</PhoneShell>
))
