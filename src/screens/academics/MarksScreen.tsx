import {
	type Assessment,
	formatPercent,
	getCurrentTerm,
	joinDetails,
	queryAssessments,
	type School,
} from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { memo, type ReactElement, useState } from "react"
import { getSubjectIllustration } from "../../components/academics/subjectIllustrations"
import { TermPicker } from "../../components/academics/TermPicker"
import { Button } from "../../components/ui/Button"
import { Chip, ScrollRow } from "../../components/ui/Chip"
import { EmptyState } from "../../components/ui/EmptyState"
import { ListRow } from "../../components/ui/ListRow"
import { PagedList } from "../../components/ui/PagedList"
import { Pill } from "../../components/ui/Pill"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { IllustrationTile } from "../../components/ui/Tile"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

const AssessmentRow = memo(function AssessmentRow({ assessment }: { assessment: Assessment }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { id, title, subjectId, maxScore, markCount, meanPercent } = assessment
	return (
		<ListRow
			title={title}
			subtitle={joinDetails(
				t("common.students", { count: markCount }),
				t("academics.marks.outOf", { maxScore }),
			)}
			leading={<IllustrationTile name={getSubjectIllustration(subjectId)} />}
			trailing={
				meanPercent !== null && <Pill tone="blue" icon="stats-chart" label={formatPercent(meanPercent)} />
			}
			onPress={() => navigation.navigate("Assessment", { assessmentId: id })}
		/>
	)
})

function AssessmentList({ school, grade }: { school: School; grade: string }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const today = useToday(school.timeZone)
	const [term, setTerm] = useState(getCurrentTerm(school, today))
	const [subjectId, setSubjectId] = useState(school.subjects[0]?.id ?? "")
	const assessments = useLiveQuery(queryAssessments(school.id, grade, term.id, subjectId))

	const header = (
		<>
			<TermPicker school={school} today={today} selectedTerm={term} onSelect={setTerm} />
			<ScrollRow>
				{school.subjects.map(({ id, name }) => (
					<Chip
						key={id}
						role="radio"
						label={name[language]}
						isSelected={id === subjectId}
						onPress={() => setSubjectId(id)}
					/>
				))}
			</ScrollRow>
		</>
	)
	const addButton = (
		<Button
			label={t("academics.marks.add")}
			icon="add"
			onPress={() => navigation.navigate("NewAssessment", { grade, subjectId, termId: term.id })}
		/>
	)
	return (
		<Screen title={t("academics.marks.gradeTitle", { grade })} isScrollable={false} footer={addButton}>
			<PagedList
				result={assessments}
				header={header}
				renderRow={(assessment) => <AssessmentRow assessment={assessment} />}
				empty={
					<EmptyState
						illustration={getSubjectIllustration(subjectId)}
						satellites={["pencil", "barChart"]}
						title={t("academics.marks.emptyTitle")}
						message={t("academics.marks.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function MarksScreen({ route }: StaticScreenProps<{ grade: string }>): ReactElement {
	const { t } = useLocale()
	const { grade } = route.params
	return (
		<QueryScreen title={t("academics.marks.gradeTitle", { grade })} result={useStaffSchool()}>
			{(school) => <AssessmentList school={school} grade={grade} />}
		</QueryScreen>
	)
}
