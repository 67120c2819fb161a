import type { Clock } from "@najma/domain"
import type { MediaStore } from "./media/mediaStore"
import type { PushSender } from "./notifications/pushSender"
import type { ReceiptVerifier } from "./subscription/receiptVerifier"
import type { PaymentVerifier } from "./wallet/paymentVerifier"

/** The adapters that an entry point passes to `createFunctions`. */
export type Dependencies = {
	clock: Clock
	mediaStore: MediaStore
	paymentVerifier: PaymentVerifier
	pushSender: PushSender
	receiptVerifier: ReceiptVerifier
}
