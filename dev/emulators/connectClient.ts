import { FUNCTIONS_REGION } from "@najma/domain"
import { type FirebaseApp, initializeApp } from "firebase/app"
import { type Auth, connectAuthEmulator } from "firebase/auth"
import {
	connectFirestoreEmulator,
	doc,
	type Firestore,
	type FirestoreSettings,
	getDocFromServer,
	initializeFirestore,
} from "firebase/firestore"
import { connectFunctionsEmulator, getFunctions } from "firebase/functions"
import type { Backend } from "../../src/services/backend"
import { createFirebaseBackend } from "../../src/services/firebaseBackend"
import { type EmulatorAddress, getFunctionsUrl, getHostAndPort, getPort, PROJECT_ID } from "./ports"

export type EmulatorClient = { app: FirebaseApp; auth: Auth; firestore: Firestore; backend: Backend }

/** Creates a Firebase client whose Auth, Firestore and Functions are the emulators at `address`. */
export function connectClient(
	address: EmulatorAddress,
	createAuth: (app: FirebaseApp) => Auth,
	{ appName, firestoreSettings = {} }: { appName?: string; firestoreSettings?: FirestoreSettings } = {},
): EmulatorClient {
	const app = initializeApp({ projectId: PROJECT_ID, apiKey: "demo-api-key" }, appName)
	const auth = createAuth(app)
	const firestore = initializeFirestore(app, firestoreSettings)
	const functions = getFunctions(app, FUNCTIONS_REGION)
	connectAuthEmulator(auth, `http://${getHostAndPort(address, "auth")}`, { disableWarnings: true })
	connectFirestoreEmulator(firestore, address.host, getPort(address, "firestore"))
	connectFunctionsEmulator(functions, address.host, getPort(address, "functions"))
	return {
		app,
		auth,
		firestore,
		backend: createFirebaseBackend(firestore, functions, getFunctionsUrl(address)),
	}
}

/**
 * Resolves once the emulator has seen every unsubscribe so far. It keeps the listeners of a client that just
 * disconnects, and runs their queries again at every later write.
 */
export async function flushUnsubscribes({ firestore }: EmulatorClient): Promise<void> {
	// The read follows them on the same stream, so any answer, a denial included, comes after them.
	await Promise.allSettled([getDocFromServer(doc(firestore, "users/none"))])
}
