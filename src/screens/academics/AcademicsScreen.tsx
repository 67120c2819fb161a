import { type Child, getChildScope } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { AcademicRecords } from "../../components/academics/AcademicRecords"
import { SECTION_NAMES, type SectionName } from "../../components/academics/sections"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { Button } from "../../components/ui/Button"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"

const SKELETON = (
	<>
		<SkeletonBlock height={52} radius="button" />
		<SkeletonBlock height={330} />
		<SkeletonBlock height={64} />
	</>
)

type ChildAcademicsProps = {
	child: Child
	section: SectionName
	onSelectSection: (section: SectionName) => void
}

function ChildAcademics({ child, section, onSelectSection }: ChildAcademicsProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const absenceButton = (
		<Button
			label={t("academics.absence.send")}
			icon="mail"
			onPress={() => navigation.navigate("AbsenceNote")}
		/>
	)

	return (
		<Screen title={t("academics.title")} footer={section === "attendance" && absenceButton}>
			<ChildPicker />
			<QueryView result={useSchool(child.schoolId)} skeleton={SKELETON}>
				{(school) => (
					<AcademicRecords
						school={school}
						scope={getChildScope(child)}
						section={section}
						onSelectSection={onSelectSection}
					/>
				)}
			</QueryView>
		</Screen>
	)
}

export function AcademicsScreen({
	route,
}: StaticScreenProps<{ section?: SectionName } | undefined>): ReactElement {
	const { t } = useLocale()
	const [section, setSection] = useState(
		SECTION_NAMES.find((name) => name === route.params?.section) ?? "attendance",
	)
	return (
		<SelectedChildGate title={t("academics.title")} requiresEnrollment skeleton={SKELETON}>
			{(child) => <ChildAcademics child={child} section={section} onSelectSection={setSection} />}
		</SelectedChildGate>
	)
}
