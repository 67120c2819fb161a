import { type Child, getFirstName, MAX_CHILDREN_PER_FAMILY } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { selectChild } from "../../stores/session"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { ScrollRow } from "../ui/Chip"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"

type Props = { familyChildren: Child[]; selectedChildId: string }

const SELECTED_PHOTO_SIZE = 62
const PHOTO_SIZE = 52

export function ChildStrip({ familyChildren, selectedChildId }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const canAddChild = useCurrentUser().role === "parent" && familyChildren.length < MAX_CHILDREN_PER_FAMILY

	return (
		<ScrollRow>
			{familyChildren.map((child) => {
				const isSelected = child.id === selectedChildId
				return (
					<Touchable
						key={child.id}
						role="radio"
						aria-label={child.name}
						aria-checked={isSelected}
						onPress={() => selectChild(child.id)}
						style={styles.item}
					>
						<View style={styles.photoSlot}>
							<Avatar
								person={child}
								size={isSelected ? SELECTED_PHOTO_SIZE : PHOTO_SIZE}
								hasRing={isSelected}
							/>
						</View>
						<AppText
							size="small"
							bold={isSelected}
							color={isSelected ? "text" : "textSecondary"}
							align="center"
							numberOfLines={1}
						>
							{getFirstName(child.name)}
						</AppText>
					</Touchable>
				)
			})}
			{canAddChild && (
				<Touchable
					aria-label={t("family.addChild.title")}
					onPress={() => navigation.navigate("AddChild")}
					style={styles.item}
				>
					<View style={styles.photoSlot}>
						<View style={styles.addCircle}>
							<Icon name="add" color="textSecondary" />
						</View>
					</View>
					<AppText size="small" color="textSecondary" align="center">
						{t("common.add")}
					</AppText>
				</Touchable>
			)}
		</ScrollRow>
	)
}

const styles = StyleSheet.create({
	item: { minWidth: SELECTED_PHOTO_SIZE, maxWidth: 96 },
	photoSlot: { height: SELECTED_PHOTO_SIZE, alignItems: "center", justifyContent: "center" },
	addCircle: {
		width: PHOTO_SIZE,
		height: PHOTO_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: PHOTO_SIZE / 2,
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: theme.colors.outline,
	},
})
