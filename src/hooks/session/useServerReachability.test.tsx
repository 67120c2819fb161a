import { renderHook } from "@testing-library/react-native"
import { AppState } from "react-native"
import type { Services } from "../../services/services"
import { useConnectivityStore } from "../../stores/connectivity"
import { ServicesContext } from "../useServices"
import { useServerReachability } from "./useServerReachability"

function renderReachability({ isFromCache }: { isFromCache: boolean }) {
	const backend: Partial<Services["backend"]> = {
		resetConnection: jest.fn().mockResolvedValue(undefined),
		subscribeToDocument(_collection, _id, observer) {
			observer.onData(null, isFromCache)
			return () => {}
		},
	}
	renderHook(() => useServerReachability("sara"), {
		wrapper: ({ children }) => <ServicesContext value={{ backend } as Services}>{children}</ServicesContext>,
	})
	return backend
}

function enterForeground() {
	jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("active")
}

describe("a lost Firestore connection", () => {
	it("is reset when the network returns", () => {
		useConnectivityStore.setState({ isNetworkConnected: false })
		const { resetConnection } = renderReachability({ isFromCache: true })

		useConnectivityStore.setState({ isNetworkConnected: true })

		expect(resetConnection).toHaveBeenCalledTimes(1)
	})

	it("is reset when the app enters the foreground", () => {
		const { resetConnection } = renderReachability({ isFromCache: true })

		enterForeground()

		expect(resetConnection).toHaveBeenCalledTimes(1)
	})
})

it("keeps a working Firestore connection when the app enters the foreground", () => {
	const { resetConnection } = renderReachability({ isFromCache: false })

	enterForeground()

	expect(resetConnection).not.toHaveBeenCalled()
})
