import type { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { getColor, theme } from "../../helpers/theme"
import { useAction } from "../../hooks/useAction"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { type ButtonVariant, buttonVariants } from "./buttonVariants"
import { Icon, type IconName } from "./Icon"
import { Row } from "./Layout"
import { Touchable } from "./Touchable"

type Props = {
	label: string
	/** While a returned promise is pending the button shows progress; a rejection shows as a toast. */
	onPress: () => unknown
	variant?: ButtonVariant
	size?: "regular" | "small"
	icon?: IconName
	/** Text at the far end, such as a total. */
	detail?: string
	/** Takes the space that its siblings in a row leave. */
	fill?: boolean
	disabled?: boolean
	isLoading?: boolean
	/** Dims the button while offline and says why. */
	requiresNetwork?: boolean
	accessibilityLabel?: string
}

export function Button(props: Props): ReactElement {
	const {
		label,
		onPress,
		variant = "primary",
		size = "regular",
		icon,
		detail,
		fill,
		disabled,
		accessibilityLabel,
	} = props
	const { t } = useLocale()
	const { runAction, isPending } = useAction(onPress)
	const isBlockedOffline = useIsOffline() && props.requiresNetwork
	const isBusy = isPending || props.isLoading
	const isSmall = size === "small"
	const colors = buttonVariants[variant]

	return (
		<Touchable
			aria-label={accessibilityLabel ?? label}
			aria-busy={isBusy}
			accessibilityHint={isBlockedOffline ? t("common.offline.needsConnection") : detail}
			disabled={disabled || isBusy}
			onPress={() => runAction()}
			style={[
				styles.button,
				isSmall && styles.small,
				fill && styles.fill,
				{ backgroundColor: colors.fill, borderColor: colors.border },
				(disabled || isBlockedOffline) && styles.disabled,
			]}
		>
			<Row
				gap={isSmall ? "xs" : "sm"}
				justify={detail ? "space-between" : "center"}
				style={isBusy && styles.hidden}
			>
				{icon && <Icon name={icon} size={isSmall ? 18 : 20} color={colors.content} />}
				<AppText
					bold
					size={isSmall ? "small" : "body"}
					color={colors.content}
					align={detail ? "start" : "center"}
				>
					{label}
				</AppText>
				{detail !== undefined && (
					<AppText bold color={colors.content} style={styles.detail}>
						{detail}
					</AppText>
				)}
			</Row>
			{isBlockedOffline && !isSmall && (
				<AppText size="caption" color={colors.content} align="center">
					{t("common.offline.needsConnection")}
				</AppText>
			)}
			{isBusy && <ActivityIndicator color={getColor(colors.content)} style={StyleSheet.absoluteFill} />}
		</Touchable>
	)
}

const styles = StyleSheet.create({
	button: {
		minHeight: theme.size.button,
		justifyContent: "center",
		paddingHorizontal: theme.spacing.lg,
		paddingVertical: theme.spacing.xs,
		borderRadius: theme.radius.button,
		borderWidth: 1,
	},
	small: {
		minWidth: 64,
		minHeight: theme.size.touchTarget,
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.field,
	},
	fill: { flex: 1 },
	detail: { flexShrink: 0 },
	disabled: { opacity: theme.opacity.disabled },
	hidden: { opacity: 0 },
})
