import { type ReactElement, type ReactNode, useEffect, useState } from "react"
import { Platform, StyleSheet } from "react-native"
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps"
import { GEOFENCES, PickerMarker, SchoolMarker } from "../../components/dismissal/MapOverlays"
import { getMapRegion } from "../../helpers/mapRegion"
import type { PickupMapProps } from "../../services/dismissal"

// The map has no error event: with a rejected key or no connection it only never reports that it loaded.
const LOAD_TIMEOUT_MS = 15_000
const CENTER_ANCHOR = { x: 0.5, y: 0.5 }

function GoogleMap({ schoolLocation, pickerLocation, fallback }: PickupMapProps): ReactElement {
	const [isLoaded, setIsLoaded] = useState(false)
	const [hasTimedOut, setHasTimedOut] = useState(false)

	useEffect(() => {
		const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS)
		return () => clearTimeout(timer)
	}, [])

	return (
		<>
			<MapView
				provider={PROVIDER_GOOGLE}
				region={getMapRegion(schoolLocation, pickerLocation)}
				onMapLoaded={() => setIsLoaded(true)}
				style={StyleSheet.absoluteFill}
			>
				{GEOFENCES.map(({ radiusMeters, strokeColor, fillColor }) => (
					<Circle
						key={radiusMeters}
						center={schoolLocation}
						radius={radiusMeters}
						strokeWidth={2}
						strokeColor={strokeColor}
						fillColor={fillColor}
					/>
				))}
				<Marker coordinate={schoolLocation} anchor={CENTER_ANCHOR}>
					<SchoolMarker />
				</Marker>
				{pickerLocation && (
					<Marker coordinate={pickerLocation} anchor={CENTER_ANCHOR} zIndex={1}>
						<PickerMarker />
					</Marker>
				)}
			</MapView>
			{hasTimedOut && !isLoaded && fallback}
		</>
	)
}

export function PickupMap(props: PickupMapProps): ReactNode {
	const apiKey = Platform.select({
		android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
		ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
	})
	// With no key, the map view terminates the app on Android and is not linked on iOS.
	return apiKey ? <GoogleMap {...props} /> : props.fallback
}
