import { usersCollection } from "@najma/domain"
import { Transaction } from "firebase-admin/firestore"
import { getIdentity } from "../../../dev/emulators/localServer"
import { runOperation } from "../../../functions/src/runOperation"
import { createChatFixture } from "../../support/chat"
import { createTestServer } from "../../support/server"
import { createTestStore } from "../../support/store"

const server = createTestServer()

afterEach(() => jest.restoreAllMocks())

describe("an operation that prefetches its documents", () => {
	it("refuses a token that names a school the caller has left", async () => {
		const [store, otherStore] = await Promise.all([createTestStore(server), createTestStore(server)])
		await server.updateDocument(usersCollection, store.clerk.id, { schoolId: otherStore.school.id })

		const sale = runOperation(server, getIdentity(store.clerk), "recordNfcSale", store.buildSaleInput())

		await expect(sale).rejects.toMatchObject({ code: "permission-denied" })
	})

	it("refuses a caller whose profile is deleted", async () => {
		const store = await createTestStore(server)
		await server.database.deleteWhere(usersCollection, "id", store.clerk.id)

		const sale = runOperation(server, getIdentity(store.clerk), "recordNfcSale", store.buildSaleInput())

		await expect(sale).rejects.toMatchObject({ code: "unauthenticated" })
	})

	it("reads a sale's documents in one round trip", async () => {
		const store = await createTestStore(server)
		const readSpy = jest.spyOn(Transaction.prototype, "getAll")

		await store.sellItem("juice")

		expect(readSpy).toHaveBeenCalledTimes(1)
	})

	it("reads a message's documents in one round trip", async () => {
		const { parent, sendMessage } = await createChatFixture(server)
		const readSpy = jest.spyOn(Transaction.prototype, "getAll")

		await sendMessage(parent, "Hello")

		expect(readSpy).toHaveBeenCalledTimes(1)
	})
})
