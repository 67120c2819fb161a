import type { IllustrationName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Circle } from "react-native-svg"
import { theme } from "../../helpers/theme"
import { IllustrationTile } from "./Tile"

type Props = { size: number; satellites: IllustrationName[]; children: ReactNode }

const FIRST_SATELLITE_RADIANS = -1.2

/** A picture on a white disc, with smaller tiles on a dashed circle around it. */
export function OrbitIllustration({ size, satellites, children }: Props): ReactElement {
	const orbitRadius = size * 0.4
	return (
		<View aria-hidden style={[styles.centered, { width: size, height: size }]}>
			<Svg width={size} height={size} style={StyleSheet.absoluteFill}>
				<Circle
					cx={size / 2}
					cy={size / 2}
					r={orbitRadius}
					fill="none"
					stroke={theme.colors.outline}
					strokeWidth={2}
					strokeDasharray="6 5"
				/>
			</Svg>
			<View style={[styles.centered, styles.disc, { width: size * 0.56, height: size * 0.56 }]}>
				{children}
			</View>
			{satellites.map((name, index) => {
				const angle = FIRST_SATELLITE_RADIANS + (index * 2 * Math.PI) / satellites.length
				const transform = [
					{ translateX: Math.cos(angle) * orbitRadius },
					{ translateY: Math.sin(angle) * orbitRadius },
					{ rotate: index % 2 === 0 ? "-8deg" : "8deg" },
				]
				return (
					<View key={name} style={[styles.satellite, { transform, borderRadius: size * 0.07 }]}>
						<IllustrationTile name={name} size={size * 0.18} />
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	centered: { alignItems: "center", justifyContent: "center" },
	disc: { borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
	satellite: {
		position: "absolute",
		padding: 3,
		backgroundColor: theme.colors.surface,
		...theme.shadow.card,
	},
})
