import { randomUUID } from "node:crypto"
import type {
	Collection,
	OperationInput,
	OperationName,
	OperationOutput,
	StoredDocument,
} from "@najma/domain"
import { queryNotifications } from "@najma/domain"
import { callAsUser, createLocalContext } from "../../dev/emulators/localServer"
import { PROJECT_ID } from "../../dev/emulators/ports"
import { createFakeClock } from "../../dev/fakes/fakeClock"
import type { FakeDependencies } from "../../dev/fakes/server/createFakeDependencies"

/** Tuesday, 10:00 in Riyadh. */
export const TEST_NOW = "2027-03-09T07:00:00.000Z"
export const TEST_TODAY = "2027-03-09"

/**
 * Jest loads this module once per test file, so each file has a database of its own and a scheduled job sees no
 * other file's documents. No function is served for the project, so its writes fire no trigger.
 */
const HANDLER_PROJECT_ID = `demo-${randomUUID()}`

export type TestServer = ReturnType<typeof createServer>

function createServer(overrides: Partial<FakeDependencies>, projectId: string) {
	const context = createLocalContext(overrides, projectId)
	const { database } = context
	return {
		...context,
		callFunction: <Name extends OperationName>(
			caller: { id: string },
			name: Name,
			input: OperationInput<Name>,
		): Promise<OperationOutput<Name>> => callAsUser(context, caller.id, name, input),
		setDocuments: <T extends StoredDocument>(collection: Collection<T>, documents: NoInfer<T>[]) =>
			database.runTransaction((transaction) =>
				documents.forEach((document) => transaction.set(collection, document)),
			),
		updateDocument: <T extends StoredDocument>(
			collection: Collection<T>,
			id: string,
			fields: Partial<NoInfer<T>>,
		) => database.runTransaction((transaction) => transaction.update(collection, id, fields)),
		listWhere: <T extends StoredDocument>(
			collection: Collection<T>,
			field: keyof T & string,
			value: unknown,
		) => database.list({ collection, where: [[field, "==", value]], limit: 10_000 }),
		listNotifications: (user: { id: string }) => database.list(queryNotifications(user.id)),

		/** Sorted by name, because notifications written on a stopped clock have no order. */
		listNotificationKinds: async (user: { id: string }) =>
			(await database.list(queryNotifications(user.id))).map(({ kind }) => kind).sort(),
	}
}

/** For handler tests: the clock starts at TEST_NOW and moves only when told, and no trigger fires. */
export function createTestServer(overrides: Partial<FakeDependencies> = {}) {
	const clock = createFakeClock(TEST_NOW)
	return { ...createServer({ ...overrides, clock }, HANDLER_PROJECT_ID), clock }
}

/** For app tests and benchmarks: shares the database, real clock and triggers of the Functions emulator. */
export function connectAppServer(overrides: Partial<FakeDependencies> = {}) {
	return createServer(overrides, PROJECT_ID)
}
