import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { getColor, theme } from "../../helpers/theme"
import { useAction } from "../../hooks/useAction"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { type ButtonVariant, buttonVariants } from "./buttonVariants"
import { CountBadge, formatBadgeCount } from "./CountBadge"
import { Icon, type IconName } from "./Icon"
import { Touchable } from "./Touchable"

type Props = {
	icon: IconName
	accessibilityLabel: string
	onPress: () => unknown
	variant?: ButtonVariant
	badgeCount?: number
	disabled?: boolean
	requiresNetwork?: boolean
}

export function IconButton({
	icon,
	accessibilityLabel: label,
	onPress,
	variant = "surface",
	badgeCount = 0,
	disabled,
	requiresNetwork,
}: Props): ReactElement {
	const { t } = useLocale()
	const { runAction, isPending } = useAction(onPress)
	const isBlockedOffline = useIsOffline() && requiresNetwork
	const colors = buttonVariants[variant]

	return (
		<Touchable
			aria-label={
				badgeCount > 0
					? t("common.labelWithNewCount", { label, newCount: formatBadgeCount(badgeCount) })
					: label
			}
			aria-busy={isPending}
			disabled={disabled || isPending}
			onPress={() => runAction()}
			style={[
				styles.button,
				{ backgroundColor: colors.fill },
				(disabled || isBlockedOffline) && styles.disabled,
			]}
		>
			{isPending ? (
				<ActivityIndicator color={getColor(colors.content)} />
			) : (
				<Icon name={icon} color={colors.content} />
			)}
			<CountBadge count={badgeCount} />
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		width: theme.size.touchTarget,
		height: theme.size.touchTarget,
		borderRadius: theme.radius.pill,
		alignItems: "center",
		justifyContent: "center",
	},
	disabled: { opacity: theme.opacity.disabled },
})
