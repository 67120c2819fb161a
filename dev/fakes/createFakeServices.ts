import { type Clock, systemClock } from "@najma/domain"
import { createMediaStore } from "../../src/services/mediaStore"
import type { Services } from "../../src/services/services"
import type { EmulatorClient } from "../emulators/connectClient"
import { type CertificatesFakes, createCertificatesFakes } from "./certificates"
import { createDismissalFakes, type DismissalFakes } from "./dismissal"
import { createFakeNetwork, type FakeNetwork } from "./fakeNetwork"
import { createFakePushGateway, type FakePushGateway } from "./fakePushGateway"
import { createPurchasesFakes, type PurchasesFakes } from "./purchases"
import { ONE_PIXEL_PNG_BASE64 } from "./samplePhoto"
import { createSubscriptionFakes, type SubscriptionFakes } from "./subscription"
import { TypedDatePicker } from "./TypedDatePicker"
import { createWalletFakes, type WalletFakes } from "./wallet"

export type FakeServices = Services &
	CertificatesFakes &
	DismissalFakes &
	PurchasesFakes &
	SubscriptionFakes &
	WalletFakes & {
		networkMonitor: FakeNetwork
		pushGateway: FakePushGateway
	}

/** Returns services that need no phone. A local file is a data URL. */
export function createFakeServices(client: EmulatorClient, clock: Clock = systemClock): FakeServices {
	const networkMonitor = createFakeNetwork(client)
	const { backend } = networkMonitor
	return {
		auth: client.auth,
		backend,
		clock,
		networkMonitor,
		DatePicker: TypedDatePicker,
		mediaStore: createMediaStore(backend, async ({ uri }) => uri.slice(uri.indexOf(",") + 1)),
		photoPicker: { pickPhoto: async () => ({ uri: `data:image/png;base64,${ONE_PIXEL_PNG_BASE64}` }) },
		pushGateway: createFakePushGateway(),
		...createCertificatesFakes(backend),
		...createDismissalFakes(backend),
		...createPurchasesFakes(backend),
		...createSubscriptionFakes(backend),
		...createWalletFakes(backend),
	}
}
