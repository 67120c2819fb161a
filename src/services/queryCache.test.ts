import { createAccountStorage } from "./accountStorage"
import { loadQueryCache, MAX_SAVED_CHARACTERS } from "./queryCache"

async function saveEntries(userId: string, dataByKey: Record<string, unknown>) {
	const cache = await loadQueryCache(createAccountStorage(userId))
	for (const [key, data] of Object.entries(dataByKey)) cache.set(key, { data })
	await cache.flushChanges()
}

async function loadKeys(userId: string) {
	return [...(await loadQueryCache(createAccountStorage(userId))).keys()]
}

describe("the saved query cache", () => {
	it("restores rows after a restart", async () => {
		await saveEntries("sara", { tasks: [{ id: "task" }] })

		const cache = await loadQueryCache(createAccountStorage("sara"))

		expect(cache.get("tasks")).toEqual({ data: [{ id: "task" }] })
	})

	it("is not shared with another account", async () => {
		await saveEntries("sara", { tasks: [] })

		expect(await loadKeys("karim")).toEqual([])
	})

	it("is removed with the account's storage", async () => {
		await saveEntries("sara", { tasks: [] })

		await createAccountStorage("sara").deleteAllValues()

		expect(await loadKeys("sara")).toEqual([])
	})

	it("ignores a change that arrives after its storage is deleted", async () => {
		const storage = createAccountStorage("sara")
		const cache = await loadQueryCache(storage)
		await storage.deleteAllValues()

		cache.set("tasks", { data: [] })
		await cache.flushChanges()

		expect(await loadKeys("sara")).toEqual([])
	})

	it("drops the oldest entry when the size limit is passed", async () => {
		const largeText = "a".repeat(MAX_SAVED_CHARACTERS * 0.4)

		await saveEntries("sara", { oldest: largeText, middle: largeText, newest: largeText })

		expect(await loadKeys("sara")).toEqual(["middle", "newest"])
	})
})
