import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { Avatar } from "./Avatar"

type Props = { people: { id: string; name: string; photoUrl: string | null }[]; size?: number }

const MAX_AVATAR_COUNT = 4
const OVERLAP_RATIO = 0.35

/** Overlapping photos of the first few people. The text beside it must name all of them. */
export function AvatarStack({ people, size = 44 }: Props): ReactElement {
	return (
		<View style={styles.stack}>
			{people.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
				<View key={person.id} style={[styles.outline, index > 0 && { marginStart: -size * OVERLAP_RATIO }]}>
					<Avatar person={person} size={size} />
				</View>
			))}
		</View>
	)
}

const styles = StyleSheet.create({
	stack: { flexDirection: "row" },
	outline: { padding: 2, borderRadius: theme.radius.pill, backgroundColor: theme.colors.surface },
})
