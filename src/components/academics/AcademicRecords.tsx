import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { SegmentedTabs } from "../ui/SegmentedTabs"
import { AttendanceSection } from "./AttendanceSection"
import { BehaviourSection } from "./BehaviourSection"
import { GradesSection } from "./GradesSection"
import { SECTION_NAMES, type SectionName, type SectionProps } from "./sections"

type Props = SectionProps & { section: SectionName; onSelectSection: (section: SectionName) => void }

/** One child's attendance, grades and behaviour, as both the family and the teacher see them. */
export function AcademicRecords({ section, onSelectSection, ...sectionProps }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<>
			<SegmentedTabs
				tabs={SECTION_NAMES.map((value) => ({ value, label: t(`academics.sections.${value}`) }))}
				selectedValue={section}
				onSelect={onSelectSection}
			/>
			{section === "attendance" && <AttendanceSection {...sectionProps} />}
			{section === "grades" && <GradesSection {...sectionProps} />}
			{section === "behaviour" && <BehaviourSection {...sectionProps} />}
		</>
	)
}
