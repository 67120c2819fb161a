import { AppError } from "@najma/domain"
import type { SnapshotObserver } from "./backend"
import { restartFailedSubscriptions, startLiveSubscription } from "./liveSubscription"

function startTestSubscription() {
	const observers: SnapshotObserver<string[]>[] = []
	const onData = jest.fn()
	const stopSubscription = startLiveSubscription<string[]>(
		(observer) => {
			observers.push(observer)
			return jest.fn()
		},
		{ onData, onError: jest.fn(), onRestart: jest.fn() },
	)
	return { observers, observer: observers[0]!, onData, stopSubscription }
}

describe("startLiveSubscription", () => {
	it("ignores a cached snapshot before the server has answered", () => {
		const { observer, onData } = startTestSubscription()

		observer.onData([], true)

		expect(onData).not.toHaveBeenCalled()
	})

	it("passes on a cached snapshot after the server has answered", () => {
		const { observer, onData } = startTestSubscription()
		observer.onData(["stored"], false)

		observer.onData(["edited offline"], true)

		expect(onData).toHaveBeenLastCalledWith(["edited offline"])
	})

	it("listens again when a failed subscription is retried", () => {
		const { observer, observers } = startTestSubscription()
		observer.onError(new AppError("unexpected", ""))

		restartFailedSubscriptions()

		expect(observers).toHaveLength(2)
	})

	it("does not retry a subscription that was stopped", () => {
		const { observer, observers, stopSubscription } = startTestSubscription()
		observer.onError(new AppError("unexpected", ""))
		stopSubscription()

		restartFailedSubscriptions()

		expect(observers).toHaveLength(1)
	})
})
