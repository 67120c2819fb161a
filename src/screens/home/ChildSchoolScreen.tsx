import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { SchoolCard } from "../../components/home/SchoolCard"
import { AppText } from "../../components/ui/AppText"
import { Card } from "../../components/ui/Card"
import { Grid } from "../../components/ui/Grid"
import { Screen } from "../../components/ui/Screen"
import { IllustrationTile } from "../../components/ui/Tile"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"

const SHORTCUTS = [
	{ name: "certificates", illustration: "trophy", screen: "Certificates" },
	{ name: "library", illustration: "books", screen: "Library" },
	{ name: "store", illustration: "sandwich", screen: "ChildStore" },
	{ name: "events", illustration: "partyPopper", screen: "Events" },
	{ name: "classes", illustration: "laptop", screen: "Classes" },
	{ name: "announcements", illustration: "megaphone", screen: "Announcements" },
] as const

export function ChildSchoolScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()

	return (
		<SelectedChildGate title={t("home.schoolTab")} requiresEnrollment>
			{(child) => (
				<Screen title={t("home.schoolTab")}>
					<SchoolCard schoolId={child.schoolId} caption={t("common.grade", { grade: child.grade })} />
					<Grid columnCount={2}>
						{SHORTCUTS.map(({ name, illustration, screen }) => (
							<Card key={name} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
								<IllustrationTile name={illustration} size={92} />
								<AppText bold align="center">
									{t(`home.shortcuts.${name}`)}
								</AppText>
							</Card>
						))}
					</Grid>
				</Screen>
			)}
		</SelectedChildGate>
	)
}

const styles = StyleSheet.create({
	shortcut: { flexGrow: 1, alignItems: "center", gap: theme.spacing.sm, paddingHorizontal: theme.spacing.xs },
})
