import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { useCameraPermissions } from "expo-camera"
import * as Location from "expo-location"
import { Text } from "react-native"
import { dismissalAdapters } from "."

jest.mock("expo-location", () => ({
	Accuracy: { High: 4 },
	hasServicesEnabledAsync: jest.fn(),
	getForegroundPermissionsAsync: jest.fn(),
	requestForegroundPermissionsAsync: jest.fn(),
	getCurrentPositionAsync: jest.fn(),
	watchPositionAsync: jest.fn(),
}))
jest.mock("expo-camera", () => ({ CameraView: mockNativeView("camera"), useCameraPermissions: jest.fn() }))
jest.mock("react-native-maps", () => ({
	__esModule: true,
	default: mockNativeView("map"),
	Circle: mockNativeView("circle"),
	Marker: mockNativeView("marker"),
	PROVIDER_GOOGLE: "google",
}))

function mockNativeView(testID: string) {
	const { View } = jest.requireActual("react-native")
	return function NativeView(props: object) {
		return <View testID={testID} {...props} />
	}
}

const { locationProvider, PickupMap, QrScanner } = dismissalAdapters
const SCHOOL_LOCATION = { latitude: 24.7136, longitude: 46.6753 }
const PICKER_LOCATION = { latitude: 24.7, longitude: 46.66 }
const NATIVE_LOCATION = { coords: { ...PICKER_LOCATION, accuracy: 12 } } as Location.LocationObject
const FALLBACK = <Text>Fallback</Text>

describe("locationProvider", () => {
	const nativeModule = jest.mocked(Location)

	function mockLocation({ isGranted = true, isEnabled = true } = {}) {
		const permission = { granted: isGranted } as Location.LocationPermissionResponse
		const subscription = { remove: jest.fn() }
		nativeModule.hasServicesEnabledAsync.mockResolvedValue(isEnabled)
		nativeModule.getForegroundPermissionsAsync.mockResolvedValue(permission)
		nativeModule.requestForegroundPermissionsAsync.mockResolvedValue(permission)
		nativeModule.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION)
		nativeModule.watchPositionAsync.mockImplementation(async (_options, onLocation) => {
			onLocation(NATIVE_LOCATION)
			return subscription
		})
		return { subscription, observer: { onPosition: jest.fn(), onError: jest.fn() } }
	}

	it("returns the current coordinates", async () => {
		mockLocation()

		expect(await locationProvider.getCurrentPosition()).toEqual({ latitude: 24.7, longitude: 46.66 })
	})

	it("throws location-denied when the permission is refused", async () => {
		mockLocation({ isGranted: false })

		await expect(locationProvider.getCurrentPosition()).rejects.toMatchObject({ code: "location-denied" })
	})

	it("throws location-unavailable when the system finds no position", async () => {
		mockLocation()
		nativeModule.getCurrentPositionAsync.mockRejectedValue(new Error("location services are disabled"))

		await expect(locationProvider.getCurrentPosition()).rejects.toMatchObject({
			code: "location-unavailable",
		})
	})

	it("reports a watched position with its accuracy", async () => {
		const { observer } = mockLocation()

		locationProvider.watchPosition(observer)

		await waitFor(() =>
			expect(observer.onPosition).toHaveBeenCalledWith({
				latitude: 24.7,
				longitude: 46.66,
				accuracyMeters: 12,
			}),
		)
	})

	it.each([
		[{ isGranted: false }, "location-denied"],
		[{ isEnabled: false }, "location-unavailable"],
	])("reports %j to a watcher as %s", async (deviceState, expectedCode) => {
		const { observer } = mockLocation(deviceState)

		locationProvider.watchPosition(observer)

		await waitFor(() => expect(observer.onError).toHaveBeenCalledWith(expectedCode))
	})

	it("removes a subscription that starts after the watch was stopped", async () => {
		const { observer, subscription } = mockLocation()
		const stopWatching = locationProvider.watchPosition(observer)

		stopWatching()

		await waitFor(() => expect(subscription.remove).toHaveBeenCalledTimes(1))
	})
})

function renderMap(apiKey: string) {
	Object.assign(process.env, {
		EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY: apiKey,
		EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY: apiKey,
	})
	render(<PickupMap schoolLocation={SCHOOL_LOCATION} pickerLocation={PICKER_LOCATION} fallback={FALLBACK} />)
}

describe("PickupMap in a build with no Maps key", () => {
	it("shows the fallback in place of the map view", () => {
		renderMap("")

		expect(screen.getByText("Fallback")).toBeOnTheScreen()
		expect(screen.queryByTestId("map")).toBeNull()
	})
})

describe("PickupMap", () => {
	beforeEach(() => {
		jest.useFakeTimers()
		renderMap("maps-key")
	})
	afterEach(() => jest.useRealTimers())

	it("uses Google's provider", () => {
		expect(screen.getByTestId("map")).toHaveProp("provider", "google")
	})

	it("draws both geofences", () => {
		expect(screen.getAllByTestId("circle").map(({ props }) => props.radius)).toEqual([1000, 150])
	})

	it("marks both locations", () => {
		expect(screen.getAllByTestId("marker").map(({ props }) => props.coordinate)).toEqual([
			SCHOOL_LOCATION,
			PICKER_LOCATION,
		])
	})

	it("shows the fallback when the map has not loaded after 15 s", () => {
		act(() => jest.advanceTimersByTime(15_000))

		expect(screen.getByText("Fallback")).toBeOnTheScreen()
	})

	it("removes the fallback when the map loads late", () => {
		act(() => jest.advanceTimersByTime(15_000))

		fireEvent(screen.getByTestId("map"), "mapLoaded")

		expect(screen.queryByText("Fallback")).toBeNull()
	})
})

describe("QrScanner", () => {
	function renderScanner(status: "granted" | "denied") {
		const onScan = jest.fn()
		jest
			.mocked(useCameraPermissions)
			.mockReturnValue([{ status, granted: status === "granted" } as never, jest.fn(), jest.fn()])
		render(
			<QrScanner onScan={onScan} fallback={FALLBACK}>
				{null}
			</QrScanner>,
		)
		return { onScan }
	}

	it("reports the text of a scanned code", () => {
		const { onScan } = renderScanner("granted")

		fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data: "najma-pickup:sara_1:048213" })

		expect(onScan).toHaveBeenCalledWith("najma-pickup:sara_1:048213")
	})

	it("shows the fallback when the permission is denied", () => {
		renderScanner("denied")

		expect(screen.getByText("Fallback")).toBeOnTheScreen()
	})

	it("shows the fallback when the camera fails to start", () => {
		renderScanner("granted")

		fireEvent(screen.getByTestId("camera"), "mountError")

		expect(screen.getByText("Fallback")).toBeOnTheScreen()
	})
})
