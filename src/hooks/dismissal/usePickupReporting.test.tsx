import type { PickupGroup, PickupStatus } from "@najma/domain"
import { act, renderHook } from "@testing-library/react-native"
import { getPointNorthOf } from "../../../tests/support/coordinates"
import type { Services } from "../../services/services"
import { useConnectivityStore } from "../../stores/connectivity"
import { useDeviceLocationStore } from "../../stores/deviceLocation"
import { ServicesContext } from "../useServices"
import { usePickupReporting } from "./usePickupReporting"

const mockSchool = { location: { latitude: 24.7136, longitude: 46.6753 } }
jest.mock("../school/useSchool", () => ({ useSchool: () => ({ data: mockSchool }) }))

function setDistance(distanceMeters: number) {
	const coordinates = getPointNorthOf(mockSchool.location, distanceMeters)
	act(() =>
		useDeviceLocationStore.setState({
			position: { ...coordinates, accuracyMeters: 10, updatedAt: "2027-03-09T10:20:00.000Z" },
		}),
	)
}

function renderReporting(status: PickupStatus, distanceMeters: number) {
	const backend = {
		updateDocument: jest.fn(async () => undefined),
		invokeCallable: jest.fn(async () => undefined),
	}
	setDistance(distanceMeters)
	renderHook(() => usePickupReporting({ id: "group", schoolId: "school", status } as PickupGroup), {
		wrapper: ({ children }) => (
			<ServicesContext value={{ backend } as unknown as Services}>{children}</ServicesContext>
		),
	})
	return backend
}

beforeEach(() => {
	jest.useFakeTimers()
	useConnectivityStore.setState({ isNetworkConnected: true })
})
afterEach(() => jest.useRealTimers())

describe("usePickupReporting", () => {
	it.each(["started", "nearby", "arrived"] as const)(
		"sends the position at 0, 10 and 20 s while %s",
		(status) => {
			const backend = renderReporting(status, 2000)

			jest.advanceTimersByTime(20_000)

			expect(backend.updateDocument).toHaveBeenCalledTimes(3)
		},
	)

	it("sends nothing for a new position between two intervals", () => {
		const backend = renderReporting("started", 2000)

		setDistance(1900)

		expect(backend.updateDocument).toHaveBeenCalledTimes(1)
	})

	it("queues no position while offline", () => {
		useConnectivityStore.setState({ isNetworkConnected: false })

		const backend = renderReporting("started", 2000)

		expect(backend.updateDocument).not.toHaveBeenCalled()
	})

	it("reports arrival as soon as the picker enters the inner geofence", () => {
		const backend = renderReporting("nearby", 151)

		setDistance(150)

		expect(backend.invokeCallable).toHaveBeenCalledWith("handleDismissalRequest", {
			operation: "advancePickup",
			input: { groupId: "group", status: "arrived" },
		})
	})

	it("reports no status when noise moves an arrived picker out of the geofence", () => {
		const backend = renderReporting("arrived", 140)

		setDistance(180)

		expect(backend.invokeCallable).not.toHaveBeenCalled()
	})
})
