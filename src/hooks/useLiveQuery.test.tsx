import { AppError, type Collection } from "@najma/domain"
import { act, renderHook } from "@testing-library/react-native"
import { SWRConfig } from "swr"
import type { SnapshotObserver } from "../services/backend"
import type { Services } from "../services/services"
import { useOptionalDocument } from "./useLiveQuery"
import { ServicesContext } from "./useServices"

const collection = { name: "children" } as Collection<{ id: string }>

/** Renders two hooks that both start on the document "layla". */
function renderTwoReaders() {
	const observersById = new Map<string, SnapshotObserver<{ id: string }>>()
	const subscribeToDocument = jest.fn((_collection, id, observer) => {
		observersById.set(id, observer)
		return () => observersById.delete(id)
	})
	const services = { backend: { subscribeToDocument } } as unknown as Services
	const hook = renderHook(
		({ firstId }: { firstId: string }) => ({
			first: useOptionalDocument(collection, firstId),
			second: useOptionalDocument(collection, "layla"),
		}),
		{
			initialProps: { firstId: "layla" },
			wrapper: ({ children }) => (
				<ServicesContext value={services}>
					<SWRConfig value={{ provider: () => new Map() }}>{children}</SWRConfig>
				</ServicesContext>
			),
		},
	)
	return { ...hook, observersById, subscribeToDocument }
}

describe("two readers of one document", () => {
	it("share one listener", () => {
		const { subscribeToDocument } = renderTwoReaders()

		expect(subscribeToDocument).toHaveBeenCalledTimes(1)
	})

	it("both get the listener's error", () => {
		const { result, observersById } = renderTwoReaders()

		act(() => observersById.get("layla")?.onError(new AppError("unexpected", "")))

		expect(result.current).toMatchObject({
			first: { error: { code: "unexpected" } },
			second: { error: { code: "unexpected" } },
		})
	})

	it("stop sharing data when the first moves to another document", async () => {
		const { result, rerender, observersById } = renderTwoReaders()
		rerender({ firstId: "omar" })

		await act(async () => observersById.get("layla")?.onData({ id: "layla" }, false))

		expect(result.current).toMatchObject({ first: { data: undefined }, second: { data: { id: "layla" } } })
	})

	it("stop the listener when both unmount", () => {
		const { unmount, observersById } = renderTwoReaders()

		unmount()

		expect(observersById.size).toBe(0)
	})
})
