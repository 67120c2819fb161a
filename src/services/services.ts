import type { Clock } from "@najma/domain"
import type { Auth } from "firebase/auth"
import type { ComponentType } from "react"
import type { Backend } from "./backend"
import type { CertificatesServices } from "./certificates"
import type { DismissalServices } from "./dismissal"
import type { LocalFile, MediaStore } from "./mediaStore"
import type { PurchasesServices } from "./purchases"
import type { PushGateway } from "./pushGateway"
import type { SubscriptionServices } from "./subscription"
import type { WalletServices } from "./wallet"

export type NetworkMonitor = {
	/** Reports the current state, then each change. Returns a function that unsubscribes. */
	subscribe: (onChange: (isConnected: boolean) => void) => () => void
}

export type PhotoSource = "camera" | "library"

export type PhotoPicker = {
	/** Returns a JPEG resized for upload, or null when the user cancels. Throws "camera-denied". */
	pickPhoto: (source: PhotoSource, shape: "square" | "original") => Promise<LocalFile | null>
	/** Deletes the files of picked photos. A picker that writes no files omits it. */
	deletePhotosExcept?: (keptPhotos: LocalFile[]) => Promise<void>
}

/** The system's picker, open while mounted. Values are "YYYY-MM-DD" for mode "date" and "HH:mm" for "time". */
export type DatePickerProps = {
	mode: "date" | "time"
	value: string
	minimumDate?: string
	maximumDate?: string
	onConfirm: (value: string) => void
	onCancel: () => void
}

/** Everything outside the app's own code. An entry point builds it and passes it to `<App>`. */
export type Services = CertificatesServices &
	DismissalServices &
	PurchasesServices &
	SubscriptionServices &
	WalletServices & {
		auth: Auth
		backend: Backend
		clock: Clock
		DatePicker: ComponentType<DatePickerProps>
		mediaStore: MediaStore
		networkMonitor: NetworkMonitor
		photoPicker: PhotoPicker
		pushGateway: PushGateway
	}
