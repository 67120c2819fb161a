import { AppError, type OperationInput, type OperationName } from "@najma/domain"
import { callFunction } from "../services/backend"
import type { Services } from "../services/services"
import type { Outbox, StoredOutboxItem } from "./outbox"

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000
const MAX_ATTEMPT_COUNT = 5

type SenderServices = Pick<Services, "backend" | "mediaStore">

function isRetryable(error: AppError, attemptCount: number): boolean {
	if (error.code === "network") return true
	// The SDK sends a call with no token when a weak connection fails the token's refresh.
	const isTransient = error.code === "unexpected" || error.code === "unauthenticated"
	return isTransient && attemptCount < MAX_ATTEMPT_COUNT
}

/** Sends the items that `isInQueue` selects, one at a time and in order. Returns a function that stops it. */
function startQueue(
	outbox: Outbox,
	{ backend, mediaStore }: SenderServices,
	isInQueue: (item: StoredOutboxItem) => boolean,
): () => void {
	let isStopped = false
	let isBusy = false
	let attemptCount = 0
	let retryTimer: ReturnType<typeof setTimeout> | undefined

	/** Makes the item's next request: its upload if that is outstanding, otherwise its call. */
	async function sendRequest({ id, operation, input, upload }: StoredOutboxItem): Promise<void> {
		if (upload && !upload.url) {
			const url = await mediaStore.upload(upload, upload.kind)
			if (!isStopped)
				await outbox.updateItem(id, {
					upload: { ...upload, url },
					input: { ...input, [upload.urlField]: url },
				})
			return
		}
		await callFunction(backend, operation, input as OperationInput<OperationName>)
		if (!isStopped) await outbox.removeItem(id)
	}

	async function sendNextItem(): Promise<void> {
		const item = outbox.store.getState().items.find((candidate) => isInQueue(candidate) && !candidate.error)
		if (!item || isBusy || isStopped) return

		isBusy = true
		attemptCount += 1
		try {
			await sendRequest(item)
		} catch (thrown) {
			if (isStopped) return
			const error = thrown instanceof AppError ? thrown : new AppError("unexpected", String(thrown))
			if (isRetryable(error, attemptCount)) {
				retryTimer = setTimeout(
					resumeSending,
					Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS),
				)
				return
			}
			await outbox.updateItem(item.id, { error: { code: error.code, details: error.details } })
		}
		attemptCount = 0
		resumeSending()
	}

	function resumeSending(): void {
		isBusy = false
		void sendNextItem()
	}

	const unsubscribe = outbox.store.subscribe(sendNextItem)
	resumeSending()
	return () => {
		isStopped = true
		clearTimeout(retryTimer)
		unsubscribe()
	}
}

/** Sends the outbox until stopped. Uploads have their own queue, so a slow photo delays no other item. */
export function startOutboxSender(outbox: Outbox, services: SenderServices): () => void {
	const stopCallQueue = startQueue(outbox, services, (item) => item.upload === null)
	const stopUploadQueue = startQueue(outbox, services, (item) => item.upload !== null)
	return () => {
		stopCallQueue()
		stopUploadQueue()
	}
}
