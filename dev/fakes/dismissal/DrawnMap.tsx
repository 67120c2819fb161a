import type { Coordinates } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle, Path, Rect } from "react-native-svg"
import { GEOFENCES, PickerMarker, SchoolMarker } from "../../../src/components/dismissal/MapOverlays"
import { getMapRegion, METERS_PER_LATITUDE_DEGREE } from "../../../src/helpers/mapRegion"
import type { PickupMapProps } from "../../../src/services/dismissal"

function StreetGrid(): ReactElement {
	return (
		<Svg
			width="100%"
			height="100%"
			viewBox="0 0 360 360"
			preserveAspectRatio="xMidYMid slice"
			style={StyleSheet.absoluteFill}
		>
			<Rect width={360} height={360} fill="#E4E9F0" />
			<Rect x={16} y={64} width={86} height={66} rx={10} fill="#CDEBD6" />
			<Rect x={214} y={276} width={72} height={50} rx={10} fill="#CDEBD6" />
			<Path d="M120 0V360M302 0V360M0 152H360M0 258H360" stroke="#FFFFFF" strokeWidth={13} />
			<Path d="M50 152V360M200 152V360M0 204H302M0 44H360M0 340H360" stroke="#FFFFFF" strokeWidth={6} />
		</Svg>
	)
}

/** Draws the markers and geofences to scale, over invented streets. */
export function DrawnMap({ schoolLocation, pickerLocation }: PickupMapProps): ReactElement {
	const [{ width, height }, setSize] = useState({ width: 0, height: 0 })
	const region = getMapRegion(schoolLocation, pickerLocation)
	const sidePixels = Math.min(width, height)
	const pixelsPerMeter = sidePixels / (region.latitudeDelta * METERS_PER_LATITUDE_DEGREE)

	function getOffsetFromCenter({ latitude, longitude }: Coordinates): { x: number; y: number } {
		return {
			x: ((longitude - region.longitude) / region.longitudeDelta) * sidePixels,
			y: ((region.latitude - latitude) / region.latitudeDelta) * sidePixels,
		}
	}

	function renderMarker(location: Coordinates, marker: ReactElement): ReactElement {
		const { x, y } = getOffsetFromCenter(location)
		return (
			<View style={[styles.marker, { transform: [{ translateX: x }, { translateY: y }] }]}>{marker}</View>
		)
	}

	const schoolOffset = getOffsetFromCenter(schoolLocation)
	return (
		<View
			onLayout={(event) => setSize(event.nativeEvent.layout)}
			style={[StyleSheet.absoluteFill, styles.map]}
		>
			<StreetGrid />
			<Svg width={width} height={height} style={StyleSheet.absoluteFill}>
				{GEOFENCES.map(({ radiusMeters, strokeColor, fillColor }, index) => (
					<Circle
						key={radiusMeters}
						cx={width / 2 + schoolOffset.x}
						cy={height / 2 + schoolOffset.y}
						r={radiusMeters * pixelsPerMeter}
						fill={fillColor}
						stroke={strokeColor}
						strokeWidth={1.5}
						strokeDasharray={index === 0 ? "5 5" : undefined}
					/>
				))}
			</Svg>
			{renderMarker(schoolLocation, <SchoolMarker />)}
			{pickerLocation && renderMarker(pickerLocation, <PickerMarker />)}
		</View>
	)
}

const styles = StyleSheet.create({
	map: { alignItems: "center", justifyContent: "center" },
	marker: { position: "absolute" },
})
