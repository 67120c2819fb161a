import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme, type Tone } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Illustration } from "./Illustration"
import { Row } from "./Layout"

type Props = {
	label: string
	tone: Tone
	icon?: IconName
	illustration?: IllustrationName
	size?: "regular" | "large"
	accessibilityLabel?: string
}

/** A status or amount on a tinted ground. */
export function Pill({
	label,
	tone,
	icon,
	illustration,
	size = "regular",
	accessibilityLabel,
}: Props): ReactElement {
	const isLarge = size === "large"
	return (
		<Row
			accessible
			aria-label={accessibilityLabel}
			gap="xs"
			style={[styles.pill, isLarge && styles.large, { backgroundColor: theme.tones[tone].fill }]}
		>
			{icon && <Icon name={icon} size={isLarge ? 18 : 14} color={tone} />}
			{illustration && <Illustration name={illustration} size={isLarge ? 20 : 15} />}
			<AppText bold size={isLarge ? "body" : "caption"} color={tone} numberOfLines={1}>
				{label}
			</AppText>
		</Row>
	)
}

export function StarPill({
	count,
	isCredit = false,
	size,
}: {
	count: number
	isCredit?: boolean
	size?: Props["size"]
}): ReactElement {
	const { t } = useLocale()
	return (
		<Pill
			tone="gold"
			illustration="star"
			size={size}
			label={`${isCredit ? "+" : ""}${count}`}
			accessibilityLabel={t("common.stars", { count })}
		/>
	)
}

const styles = StyleSheet.create({
	pill: { minHeight: 26, maxWidth: "100%", paddingHorizontal: 10, borderRadius: theme.radius.pill },
	large: { minHeight: 38, paddingHorizontal: theme.spacing.md },
})
