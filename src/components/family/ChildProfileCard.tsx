import type { Child, IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"

type StatisticProps = { illustration: IllustrationName; value: number; label: string }

function Statistic({ illustration, value, label }: StatisticProps): ReactElement {
	return (
		<Column accessible aria-label={`${label}: ${value}`} fill align="center" style={styles.statistic}>
			<Illustration name={illustration} size={28} />
			<AppText bold size="title" color="textInverse" numberOfLines={1} adjustsFontSizeToFit>
				{value}
			</AppText>
			<AppText size="caption" color="textInverseSecondary" align="center">
				{label}
			</AppText>
		</Column>
	)
}

export function ChildProfileCard({ child }: { child: Child }): ReactElement {
	const { t, language } = useLocale()
	const { data: school } = useSchool(child.enrollmentStatus === "confirmed" ? child.schoolId : null)

	return (
		<HeroCard>
			<Row>
				<Avatar person={child} size={84} hasRing />
				<Column fill>
					<AppText bold size="title" color="textInverse" numberOfLines={2}>
						{child.name}
					</AppText>
					<AppText size="small" color="textInverseSecondary">
						{t("common.grade", { grade: child.grade })}
					</AppText>
					{school && (
						<AppText size="small" color="textInverseSecondary">
							{school.name[language]}
						</AppText>
					)}
				</Column>
			</Row>
			<Row gap="sm" align="stretch">
				<Statistic illustration="star" value={child.starBalance} label={t("family.me.stars")} />
				<Statistic illustration="fire" value={child.streakDayCount} label={t("family.me.streak")} />
				<Statistic
					illustration="checkMarkButton"
					value={child.taskCounts.approved}
					label={t("family.me.tasksDone")}
				/>
			</Row>
		</HeroCard>
	)
}

const styles = StyleSheet.create({
	statistic: {
		paddingVertical: theme.spacing.md,
		paddingHorizontal: theme.spacing.xs,
		borderRadius: theme.radius.button,
		backgroundColor: theme.colors.surfaceInverseRaised,
	},
})
