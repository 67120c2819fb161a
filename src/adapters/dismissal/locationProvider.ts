import { AppError } from "@najma/domain"
import * as Location from "expo-location"
import type { LocationProvider, PositionObserver } from "../../services/dismissal"

const WATCH_OPTIONS: Location.LocationOptions = {
	accuracy: Location.Accuracy.High,
	timeInterval: 2000,
	// A parked car must keep reporting, or its position would look stale to the family.
	distanceInterval: 0,
	mayShowUserSettingsDialog: false,
}

async function startWatching({
	onPosition,
	onError,
}: PositionObserver): Promise<Location.LocationSubscription | null> {
	if (!(await Location.hasServicesEnabledAsync())) {
		onError("location-unavailable")
		return null
	}
	if (!(await Location.getForegroundPermissionsAsync()).granted) {
		onError("location-denied")
		return null
	}
	return Location.watchPositionAsync(
		WATCH_OPTIONS,
		({ coords: { latitude, longitude, accuracy } }) =>
			onPosition({ latitude, longitude, accuracyMeters: accuracy ?? 0 }),
		() => onError("location-unavailable"),
	)
}

export const locationProvider: LocationProvider = {
	async requestPermission() {
		await Location.requestForegroundPermissionsAsync()
	},

	async getCurrentPosition() {
		if (!(await Location.requestForegroundPermissionsAsync()).granted) {
			throw new AppError("location-denied", "the foreground location permission is not granted")
		}
		try {
			const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })
			return { latitude: coords.latitude, longitude: coords.longitude }
		} catch (error) {
			throw new AppError("location-unavailable", `getCurrentPositionAsync failed: ${String(error)}`)
		}
	},

	watchPosition(observer) {
		const pendingSubscription = startWatching(observer).catch(() => observer.onError("location-unavailable"))
		return () => void pendingSubscription.then((subscription) => subscription?.remove())
	},
}
