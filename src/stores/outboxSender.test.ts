import { AppError } from "@najma/domain"
import { createAccountStorage } from "../services/accountStorage"
import type { Backend } from "../services/backend"
import { loadOutbox } from "./outbox"
import { startOutboxSender } from "./outboxSender"

const LONGER_THAN_ALL_RETRIES_MS = 600_000
const upload = { uri: "file:///proof.jpg", kind: "taskProof", urlField: "url" } as const

async function createSender() {
	const outbox = await loadOutbox(createAccountStorage("layla"), () => new Date())
	const invokeCallable = jest.fn()
	const mediaStore = { upload: jest.fn().mockResolvedValue("uploaded"), remove: jest.fn() }
	startOutboxSender(outbox, { backend: { invokeCallable } as unknown as Backend, mediaStore })
	return {
		outbox,
		invokeCallable,
		mediaStore,
		enqueueCall: (id: string, file?: typeof upload) =>
			outbox.enqueueItem({ id, operation: "removeMedia", input: { url: id }, upload: file }),
		async listSentUrls() {
			await jest.advanceTimersByTimeAsync(LONGER_THAN_ALL_RETRIES_MS)
			return invokeCallable.mock.calls.map(([, { input }]) => input.url)
		},
	}
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe("the outbox sender", () => {
	it("repeats an item after a network failure before it sends the next", async () => {
		const { invokeCallable, enqueueCall, listSentUrls } = await createSender()
		invokeCallable.mockRejectedValueOnce(new AppError("network", ""))

		await Promise.all([enqueueCall("first"), enqueueCall("second")])

		expect(await listSentUrls()).toEqual(["first", "first", "second"])
	})

	it("keeps a refused item with its error while later items leave", async () => {
		const { outbox, invokeCallable, enqueueCall, listSentUrls } = await createSender()
		invokeCallable.mockRejectedValueOnce(new AppError("not-found", ""))

		await Promise.all([enqueueCall("first"), enqueueCall("second")])
		await listSentUrls()

		expect(outbox.store.getState().items).toMatchObject([{ id: "first", error: { code: "not-found" } }])
	})

	it("sends a refused item again on Retry", async () => {
		const { outbox, invokeCallable, enqueueCall, listSentUrls } = await createSender()
		invokeCallable.mockRejectedValueOnce(new AppError("not-found", ""))
		await enqueueCall("first")
		await listSentUrls()

		await outbox.retryItem("first")

		expect(await listSentUrls()).toEqual(["first", "first"])
	})

	it("repeats an item that was sent with no ID token", async () => {
		const { invokeCallable, enqueueCall, listSentUrls } = await createSender()
		invokeCallable.mockRejectedValueOnce(new AppError("unauthenticated", ""))

		await enqueueCall("first")

		expect(await listSentUrls()).toEqual(["first", "first"])
	})

	it("stops after five server errors", async () => {
		const { invokeCallable, enqueueCall, listSentUrls } = await createSender()
		invokeCallable.mockRejectedValue(new AppError("unexpected", ""))

		await enqueueCall("first")

		expect(await listSentUrls()).toHaveLength(5)
	})

	it("does not make a call wait for an earlier upload", async () => {
		const { mediaStore, enqueueCall, listSentUrls } = await createSender()
		mediaStore.upload.mockRejectedValue(new AppError("network", ""))

		await Promise.all([enqueueCall("photo", upload), enqueueCall("submission")])

		expect(await listSentUrls()).toEqual(["submission"])
	})

	it("uploads a file once when its call is repeated", async () => {
		const { invokeCallable, mediaStore, enqueueCall, listSentUrls } = await createSender()
		invokeCallable.mockRejectedValueOnce(new AppError("network", ""))
		mediaStore.upload.mockResolvedValueOnce("first upload")

		await enqueueCall("photo", upload)

		expect(await listSentUrls()).toEqual(["first upload", "first upload"])
	})
})
