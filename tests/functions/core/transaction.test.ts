import { randomUUID } from "node:crypto"
import { defineCollection } from "@najma/domain"
import * as z from "zod"
import { createTestServer } from "../../support/server"

const server = createTestServer()
const { database } = server
const countersCollection = defineCollection(
	"testCounters",
	z.object({ id: z.string(), groupId: z.string(), count: z.int() }),
)

async function createCounters(counterCount: number) {
	const groupId = randomUUID()
	await server.setDocuments(
		countersCollection,
		Array.from({ length: counterCount }, (_, index) => ({ id: `${groupId}_${index}`, groupId, count: 0 })),
	)
	return { groupId, id: `${groupId}_0` }
}

describe("a transaction", () => {
	it("reads its own earlier write", async () => {
		const { id } = await createCounters(1)

		const counter = await database.runTransaction((transaction) => {
			transaction.update(countersCollection, id, { count: 5 })
			return transaction.get(countersCollection, id)
		})

		expect(counter.count).toBe(5)
	})

	it("writes nothing when it throws", async () => {
		const { id } = await createCounters(1)

		await Promise.allSettled([
			database.runTransaction((transaction) => {
				transaction.update(countersCollection, id, { count: 5 })
				throw new Error("simulated failure")
			}),
		])

		expect((await database.get(countersCollection, id)).count).toBe(0)
	})

	it("loses no increment under contention", async () => {
		const { id } = await createCounters(1)

		await Promise.all(
			[1, 2, 3].map(() =>
				database.runTransaction(async (transaction) => {
					const { count } = await transaction.get(countersCollection, id)
					transaction.update(countersCollection, id, { count: count + 1 })
				}),
			),
		)

		expect((await database.get(countersCollection, id)).count).toBe(3)
	})
})

describe("listPages", () => {
	it("yields every match across pages", async () => {
		const { groupId } = await createCounters(5)
		const pageSizes = []

		for await (const page of database.listPages({
			collection: countersCollection,
			where: [["groupId", "==", groupId]],
			limit: 2,
		}))
			pageSizes.push(page.length)

		expect(pageSizes).toEqual([2, 2, 1])
	})
})
