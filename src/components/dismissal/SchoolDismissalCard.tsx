import { formatTime, isSchoolDay, type School } from "@najma/domain"
import type { ReactElement } from "react"
import { useSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { IllustrationTile } from "../ui/Tile"

function DismissalTimeCard({ school }: { school: School }): ReactElement {
	const { t, language } = useLocale()
	const today = useToday(school.timeZone)

	return (
		<HeroCard>
			<Row>
				<IllustrationTile name="school" size={56} />
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{school.name[language]}
					</AppText>
					<AppText bold size="subtitle" color="textInverse">
						{isSchoolDay(school, today)
							? t("dismissal.start.dismissalTime", { time: formatTime(school.dismissalTime, language) })
							: t("dismissal.start.noSchoolToday")}
					</AppText>
				</Column>
			</Row>
			<AppText size="caption" color="textInverseSecondary">
				{t("dismissal.start.privacy")}
			</AppText>
		</HeroCard>
	)
}

export function SchoolDismissalCard({ schoolId }: { schoolId: string }): ReactElement {
	return (
		<QueryView result={useSchool(schoolId)} isCompact skeleton={<SkeletonBlock height={140} />}>
			{(school) => <DismissalTimeCard school={school} />}
		</QueryView>
	)
}
