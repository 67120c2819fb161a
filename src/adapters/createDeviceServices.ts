import { systemClock } from "@najma/domain"
import type { Auth } from "firebase/auth"
import type { Backend } from "../services/backend"
import { createMediaStore } from "../services/mediaStore"
import type { Services } from "../services/services"
import { certificatesAdapters } from "./certificates"
import { DatePicker } from "./DatePicker"
import { dismissalAdapters } from "./dismissal"
import { networkMonitor } from "./networkMonitor"
import { readPhotoBase64 } from "./photoFiles"
import { photoPicker } from "./photoPicker"
import { purchasesAdapters } from "./purchases"
import { pushGateway } from "./pushGateway"
import { subscriptionAdapters } from "./subscription"
import { walletAdapters } from "./wallet"

export function createDeviceServices(auth: Auth, backend: Backend): Services {
	return {
		auth,
		backend,
		clock: systemClock,
		DatePicker,
		mediaStore: createMediaStore(backend, readPhotoBase64),
		networkMonitor,
		photoPicker,
		pushGateway,
		...certificatesAdapters,
		...dismissalAdapters,
		...purchasesAdapters,
		...subscriptionAdapters,
		...walletAdapters,
	}
}
