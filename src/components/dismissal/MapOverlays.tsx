import { ARRIVED_RADIUS_METERS, NEARBY_RADIUS_METERS } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Icon } from "../ui/Icon"
import { Illustration } from "../ui/Illustration"

const { chartBlue, moneyProgress, primary, surface } = theme.colors

// Each suffix is the alpha channel of a #RRGGBBAA colour.
export const GEOFENCES = [
	{ radiusMeters: NEARBY_RADIUS_METERS, strokeColor: chartBlue, fillColor: `${chartBlue}14` },
	{ radiusMeters: ARRIVED_RADIUS_METERS, strokeColor: moneyProgress, fillColor: `${moneyProgress}38` },
]

export function SchoolMarker(): ReactElement {
	return (
		<View style={[styles.circle, styles.school]}>
			<Illustration name="school" size={24} />
		</View>
	)
}

export function PickerMarker(): ReactElement {
	return (
		<View style={[styles.circle, styles.halo]}>
			<View style={[styles.circle, styles.picker]}>
				<Icon name="car" size={20} color="textInverse" />
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	circle: { alignItems: "center", justifyContent: "center", borderRadius: theme.radius.pill },
	school: { width: 36, height: 36, backgroundColor: surface },
	halo: { width: 66, height: 66, backgroundColor: `${primary}2E` },
	picker: { width: 50, height: 50, borderWidth: 4, borderColor: surface, backgroundColor: primary },
})
