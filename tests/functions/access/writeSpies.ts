import { Transaction } from "firebase-admin/firestore"
import type { TestServer } from "../../support/server"

/** Observes every document write, all of which go through a transaction, and each deleted account or file. */
export function spyOnWrites({ auth, mediaStore }: TestServer) {
	const setSpy = jest.spyOn(Transaction.prototype, "set")
	const documentSpies = [
		setSpy,
		jest.spyOn(Transaction.prototype, "update"),
		jest.spyOn(Transaction.prototype, "delete"),
	]
	const deletionSpies = [jest.spyOn(auth, "deleteUser"), jest.spyOn(mediaStore, "remove")]

	return {
		/** Returns the document path, user id or file URL of each write since the last `clearWrites`. */
		listWriteTargets: (): string[] => [
			...documentSpies.flatMap((spy) => spy.mock.calls.map(([reference]) => reference.path)),
			...deletionSpies.flatMap((spy) => spy.mock.calls.map(([target]) => target)),
		],
		listSetDocuments: (): unknown[] => setSpy.mock.calls.map(([, document]) => document),
		clearWrites() {
			for (const spy of [...documentSpies, ...deletionSpies]) spy.mockClear()
		},
		/** From now on, writes are listed but not applied. */
		discardWrites() {
			for (const spy of documentSpies) spy.mockReturnThis()
			for (const spy of deletionSpies) spy.mockResolvedValue()
		},
	}
}
