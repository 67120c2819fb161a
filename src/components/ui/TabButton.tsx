import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { CountBadge, formatBadgeCount } from "./CountBadge"
import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

type FilledIconName<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never
export type TabIconName = FilledIconName<IconName>

type Props = {
	label: string
	icon: TabIconName
	isSelected: boolean
	useBadgeCount?: () => number
	onPress: () => void
}

export function TabButton({
	label,
	icon,
	isSelected,
	useBadgeCount = () => 0,
	onPress,
}: Props): ReactElement {
	const { t } = useLocale()
	const badgeCount = useBadgeCount()

	return (
		<Touchable
			role="tab"
			aria-selected={isSelected}
			aria-label={
				badgeCount > 0
					? t("common.labelWithNewCount", { label, newCount: formatBadgeCount(badgeCount) })
					: label
			}
			onPress={onPress}
			style={styles.tab}
		>
			<View collapsable={false} style={[styles.disc, isSelected && styles.selectedDisc]}>
				<Icon
					name={isSelected ? icon : `${icon}-outline`}
					size={23}
					color={isSelected ? "textInverse" : "textSecondary"}
				/>
				<CountBadge count={isSelected ? 0 : badgeCount} />
			</View>
			<AppText
				size="caption"
				bold={isSelected}
				color={isSelected ? "primary" : "textSecondary"}
				align="center"
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{label}
			</AppText>
		</Touchable>
	)
}

const styles = StyleSheet.create({
	tab: { flex: 1, alignItems: "center" },
	disc: {
		width: 42,
		height: 42,
		borderRadius: theme.radius.pill,
		alignItems: "center",
		justifyContent: "center",
	},
	selectedDisc: { backgroundColor: theme.colors.primary },
})
