import { randomUUID } from "node:crypto"
import { deleteApp } from "firebase/app"
import { initializeAuth, inMemoryPersistence, signInWithCustomToken } from "firebase/auth"
import { terminate } from "firebase/firestore"
import { connectClient, type EmulatorClient, flushUnsubscribes } from "../../dev/emulators/connectClient"
import { createSignInToken } from "../../dev/emulators/localServer"
import { getEnvironmentAddress } from "../../dev/emulators/ports"
import { connectAppServer } from "./server"

/** Connects the Firebase client SDK to the emulators, signed in as `user` when one is given. */
export async function connectTestClient(user?: { id: string }) {
	const client = connectClient(
		getEnvironmentAddress(),
		(app) => initializeAuth(app, { persistence: inMemoryPersistence }),
		// xhr2 cannot stream a response. The SDK would detect that only after a timeout, on each connection.
		{ appName: randomUUID(), firestoreSettings: { experimentalForceLongPolling: true } },
	)
	if (user) await signInWithCustomToken(client.auth, await createSignInToken(connectAppServer(), user.id))
	return client
}

export async function closeTestClient(client: EmulatorClient) {
	await flushUnsubscribes(client)
	await terminate(client.firestore)
	await deleteApp(client.app)
}
