import { formatMoney, type IllustrationName, isolateLeftToRight, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { DefaultLimitSheet } from "../../components/school/DefaultLimitSheet"
import { JoinCodeCard } from "../../components/school/JoinCodeCard"
import { EnrollmentRequestsRow, StaffRequestsRow } from "../../components/school/RequestRows"
import { ListRow } from "../../components/ui/ListRow"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { IllustrationTile } from "../../components/ui/Tile"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"
import type { SchoolSection } from "./EditSchoolScreen"

type SectionRow = { section: SchoolSection; illustration: IllustrationName; values: string[] }

function PeopleRows(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<RowGroup>
			<StaffRequestsRow />
			<EnrollmentRequestsRow />
			<ListRow
				title={t("school.students.title")}
				subtitle={t("school.students.subtitle")}
				leading={<IllustrationTile name="magnifyingGlassTiltedLeft" />}
				onPress={() => navigation.navigate("Students")}
			/>
			<ListRow
				title={t("school.move.title")}
				subtitle={t("school.move.subtitle")}
				leading={<IllustrationTile name="graduationCap" />}
				onPress={() => navigation.navigate("MoveStudents")}
			/>
		</RowGroup>
	)
}

function SchoolRows({ school }: { school: School }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const [isEditingLimit, setIsEditingLimit] = useState(false)
	const { latitude, longitude } = school.location
	const rows: SectionRow[] = [
		{ section: "details", illustration: "school", values: [school.name[language]] },
		{
			section: "location",
			illustration: "roundPushpin",
			values: [isolateLeftToRight(`${latitude}, ${longitude}`)],
		},
		{ section: "grades", illustration: "bustsInSilhouette", values: school.grades },
		{ section: "subjects", illustration: "books", values: school.subjects.map(({ name }) => name[language]) },
		{
			section: "terms",
			illustration: "spiralCalendar",
			values: school.terms.map(({ name }) => name[language]),
		},
	]

	return (
		<>
			<RowGroup>
				{rows.map(({ section, illustration, values }) => (
					<ListRow
						key={section}
						title={t(`school.settings.${section}`)}
						subtitle={values.join(t("common.listSeparator"))}
						leading={<IllustrationTile name={illustration} />}
						onPress={() => navigation.navigate("EditSchool", { section })}
					/>
				))}
				<ListRow
					title={t("school.settings.dailyLimit")}
					subtitle={formatMoney(school.defaultDailyLimitMinor, school.currency, language)}
					leading={<IllustrationTile name="coin" />}
					onPress={() => setIsEditingLimit(true)}
				/>
			</RowGroup>
			{isEditingLimit && <DefaultLimitSheet school={school} onClose={() => setIsEditingLimit(false)} />}
		</>
	)
}

export function SchoolSettingsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<Screen title={t("school.settings.title")}>
			<QueryView result={useStaffSchool()}>
				{(school) => (
					<>
						<JoinCodeCard school={school} />
						<SectionHeader title={t("school.settings.people")} />
						<PeopleRows />
						<SectionHeader title={t("school.settings.school")} />
						<SchoolRows school={school} />
					</>
				)}
			</QueryView>
		</Screen>
	)
}
