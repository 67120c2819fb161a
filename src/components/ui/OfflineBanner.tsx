import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { Row } from "./Layout"

export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
	const { t } = useLocale()
	if (!useIsOffline()) return null

	return (
		<Row accessible role="alert" gap="sm" style={styles.banner}>
			<Icon name="cloud-offline-outline" size={18} color="textInverse" />
			<AppText bold size="small" color="textInverse" style={styles.title}>
				{t("common.offline.title")}
			</AppText>
			<AppText size="small" color="textInverseSecondary">
				{message ?? t("common.offline.savedData")}
			</AppText>
		</Row>
	)
}

const styles = StyleSheet.create({
	banner: {
		marginHorizontal: theme.spacing.lg,
		marginBottom: theme.spacing.sm,
		paddingHorizontal: theme.spacing.md,
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.tile,
		backgroundColor: theme.colors.text,
	},
	title: { flexShrink: 0 },
})
