import { addDays, type Child, getAge, getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column } from "../ui/Layout"

/** Renders nothing except on the date on which the child's age increases. */
export function BirthdayCard({ child }: { child: Child }): ReactElement | null {
	const { t } = useLocale()
	const today = useToday(child.timeZone)
	const age = getAge(child.birthDate, today)
	if (age === getAge(child.birthDate, addDays(today, -1))) return null

	return (
		<Card accessible style={styles.card}>
			<Illustration name="birthdayCake" size={48} />
			<Column fill>
				<AppText bold size="subtitle" color="pink">
					{t("home.birthday.title", { name: getFirstName(child.name) })}
				</AppText>
				<AppText size="small">{t("home.birthday.age", { count: age })}</AppText>
			</Column>
			<Illustration name="balloon" size={36} />
		</Card>
	)
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		borderWidth: 2,
		borderColor: theme.colors.surface,
		backgroundColor: theme.tones.pink.fill,
	},
})
