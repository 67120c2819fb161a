import type { ReactElement } from "react"
import { useSchool } from "../../hooks/school/useSchool"
import { useLanguage } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"

export function SchoolCard({ schoolId, caption }: { schoolId: string; caption: string }): ReactElement {
	const language = useLanguage()
	return (
		<QueryView result={useSchool(schoolId)} isCompact skeleton={<SkeletonBlock height={100} />}>
			{(school) => (
				<HeroCard accessible>
					<Row>
						<Column fill>
							<AppText bold size="subtitle" color="textInverse">
								{school.name[language]}
							</AppText>
							<AppText size="small" color="textInverseSecondary">
								{caption}
							</AppText>
						</Column>
						<Illustration name="school" size={68} />
					</Row>
				</HeroCard>
			)}
		</QueryView>
	)
}
