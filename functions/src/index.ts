import { FUNCTIONS_REGION, systemClock } from "@najma/domain"
import { initializeApp } from "firebase-admin/app"
import { getFirestore } from "firebase-admin/firestore"
import { createFunctions } from "./createFunctions"
import { createFirestoreMediaStore } from "./media/firestoreMediaStore"
import { unavailablePushSender } from "./notifications/pushSender"
import { unavailableReceiptVerifier } from "./subscription/receiptVerifier"
import { unavailablePaymentVerifier } from "./wallet/paymentVerifier"

const app = initializeApp()
const mediaBaseUrl = `https://${FUNCTIONS_REGION}-${process.env.GCLOUD_PROJECT}.cloudfunctions.net/serveMedia`

module.exports = createFunctions(app, {
	clock: systemClock,
	mediaStore: createFirestoreMediaStore(getFirestore(app), mediaBaseUrl),
	paymentVerifier: unavailablePaymentVerifier,
	pushSender: unavailablePushSender,
	receiptVerifier: unavailableReceiptVerifier,
})
