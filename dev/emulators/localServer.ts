// Runs the real handlers in this process, against the emulators.
import {
	getClaims,
	type OperationInput,
	type OperationName,
	type OperationOutput,
	type User,
	usersCollection,
} from "@najma/domain"
import { initializeApp } from "firebase-admin/app"
import { getAuth } from "firebase-admin/auth"
import { getFirestore } from "firebase-admin/firestore"
import type { Identity, ServerContext } from "../../functions/src/core/context"
import { runOperation } from "../../functions/src/runOperation"
import { createFakeDependencies, type FakeDependencies } from "../fakes/server/createFakeDependencies"
import { EmulatorDatabase } from "./emulatorDatabase"
import { getEnvironmentAddress, getHostAndPort, PROJECT_ID } from "./ports"

export type LocalContext = ServerContext & FakeDependencies

/** Writes to a project other than PROJECT_ID fire no trigger. */
export function createLocalContext(
	overrides: Partial<FakeDependencies> = {},
	projectId = PROJECT_ID,
): LocalContext {
	const address = getEnvironmentAddress()
	process.env.FIRESTORE_EMULATOR_HOST = getHostAndPort(address, "firestore")
	process.env.FIREBASE_AUTH_EMULATOR_HOST = getHostAndPort(address, "auth")
	process.env.METADATA_SERVER_DETECTION = "none"

	const dependencies = { ...createFakeDependencies(process.cwd()), ...overrides }
	const app = initializeApp({ projectId }, projectId)
	return {
		...dependencies,
		auth: getAuth(app),
		database: new EmulatorDatabase(getFirestore(app), dependencies.clock),
	}
}

/** Returns the identity of a token issued while `user` was current. */
export function getIdentity(user: User): Identity {
	return { uid: user.id, claims: { ...getClaims(user), sessionVersion: user.sessionVersion } }
}

/** Calls an operation as a user whose token matches their current profile. */
export async function callAsUser<Name extends OperationName>(
	context: ServerContext,
	userId: string,
	name: Name,
	input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
	const user = await context.database.find(usersCollection, userId)
	const identity = user ? getIdentity(user) : { uid: userId, claims: {} }
	return (await runOperation(context, identity, name, input)) as OperationOutput<Name>
}

/** Returns a custom token that signs a client in as `userId`, with current claims. */
export async function createSignInToken({ auth, database }: ServerContext, userId: string): Promise<string> {
	const user = await database.get(usersCollection, userId)
	if (user.role === "child") return auth.createCustomToken(userId, getIdentity(user).claims)
	await auth.setCustomUserClaims(userId, getClaims(user))
	return auth.createCustomToken(userId)
}
