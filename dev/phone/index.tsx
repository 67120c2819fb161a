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
// The rest stay fake: they need a vendor, a Maps key, a student card, a second phone or a drive to school.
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
