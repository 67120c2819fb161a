import type { PickupChild } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Avatar } from "../ui/Avatar"

const CLUSTER_SIZE = 56
const SIBLING_AVATAR_SIZE = 32
const MAX_AVATAR_COUNT = 4
const FIRST_AVATAR_RADIANS = -0.75 * Math.PI

/** The first few children's photos in one square, so that list rows align however many there are. */
export function AvatarCluster({ people }: { people: PickupChild[] }): ReactElement {
	const shownPeople = people.slice(0, MAX_AVATAR_COUNT)
	const avatarSize = shownPeople.length === 1 ? CLUSTER_SIZE : SIBLING_AVATAR_SIZE
	const orbitRadius = (CLUSTER_SIZE - avatarSize) / Math.SQRT2

	return (
		<View style={styles.cluster}>
			{shownPeople.map((person, index) => {
				const angle = FIRST_AVATAR_RADIANS + (index * 2 * Math.PI) / shownPeople.length
				const transform = [
					{ translateX: Math.cos(angle) * orbitRadius },
					{ translateY: Math.sin(angle) * orbitRadius },
				]
				return (
					<View key={person.id} style={[styles.avatar, { transform }]}>
						<Avatar person={person} size={avatarSize} />
					</View>
				)
			})}
		</View>
	)
}

const styles = StyleSheet.create({
	cluster: { width: CLUSTER_SIZE, height: CLUSTER_SIZE, alignItems: "center", justifyContent: "center" },
	avatar: {
		position: "absolute",
		padding: 2,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.surface,
	},
})
