import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Grid } from "../ui/Grid"
import { IllustrationTile } from "../ui/Tile"

const SHORTCUTS = [
	{ screen: "NewCertificate", labelKey: "newCertificate", illustration: "sportsMedal", tone: "gold" },
	{ screen: "ReportCards", labelKey: "reportCards", illustration: "graduationCap", tone: "blue" },
	{ screen: "UploadCertificate", labelKey: "upload", illustration: "scroll", tone: "green" },
] as const

export function IssueShortcuts({ grade }: { grade: string }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isNarrow = useIsNarrow()
	return (
		<Grid columnCount={SHORTCUTS.length} gap="sm">
			{SHORTCUTS.map(({ screen, labelKey, illustration, tone }) => (
				<Card key={screen} onPress={() => navigation.navigate(screen, { grade })} style={styles.shortcut}>
					<IllustrationTile name={illustration} tone={tone} size={56} />
					<AppText bold size={isNarrow ? "caption" : "small"} align="center">
						{t(`certificates.issued.${labelKey}`)}
					</AppText>
				</Card>
			))}
		</Grid>
	)
}

const styles = StyleSheet.create({
	shortcut: { flexGrow: 1, alignItems: "center", gap: theme.spacing.sm, paddingHorizontal: theme.spacing.sm },
})
