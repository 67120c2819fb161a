import {
	formatPercent,
	getCurrentTerm,
	getTermAverages,
	getTermLabel,
	type Mark,
	queryChildTermMarks,
	type Term,
} from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { EmptyState } from "../ui/EmptyState"
import { Column, Row } from "../ui/Layout"
import { QueryView } from "../ui/QueryView"
import { IllustrationTile } from "../ui/Tile"
import type { SectionProps } from "./sections"
import { SubjectCard } from "./SubjectCard"
import { SubjectHistory } from "./SubjectHistory"
import { TermPicker } from "./TermPicker"

function TermGrades({
	school,
	scope,
	term,
	marks,
}: SectionProps & { term: Term; marks: Mark[] }): ReactElement {
	const { t, language } = useLocale()
	const { subjectAverages, meanPercent } = getTermAverages(school.subjects, marks)
	const [expandedId, setExpandedId] = useState(
		subjectAverages.find(({ markCount }) => markCount > 0)?.subject.id ?? null,
	)

	return (
		<>
			<HeroCard accessible>
				<Row>
					<Column fill>
						<AppText size="small" color="textInverseSecondary">
							{t("academics.grades.termAverage", { term: getTermLabel(school, term, language) })}
						</AppText>
						<AppText bold size="headline" color="textInverse">
							{meanPercent === null ? t("academics.grades.noMarks") : formatPercent(meanPercent)}
						</AppText>
					</Column>
					<IllustrationTile name="graduationCap" size={56} />
				</Row>
			</HeroCard>
			{subjectAverages.map((average) => {
				const subjectId = average.subject.id
				const isExpanded = subjectId === expandedId
				return (
					<SubjectCard
						key={subjectId}
						subject={average.subject}
						percent={average.percent}
						isExpanded={isExpanded}
						onChangeExpandedId={setExpandedId}
					>
						{isExpanded && <SubjectHistory school={school} scope={scope} subjectId={subjectId} term={term} />}
					</SubjectCard>
				)
			})}
		</>
	)
}

export function GradesSection({ school, scope }: SectionProps): ReactElement {
	const { t } = useLocale()
	const today = useToday(school.timeZone)
	const [term, setTerm] = useState(getCurrentTerm(school, today))
	const result = useLiveQuery(queryChildTermMarks(scope, term.id))

	const emptyState = (
		<EmptyState
			illustration="barChart"
			satellites={["abacus", "microscope", "openBook"]}
			title={t("academics.grades.noMarks")}
			message={t("academics.grades.emptyMessage")}
		/>
	)
	return (
		<>
			<TermPicker school={school} today={today} selectedTerm={term} onSelect={setTerm} />
			<QueryView result={result} empty={emptyState}>
				{(marks) => <TermGrades school={school} scope={scope} term={term} marks={marks} />}
			</QueryView>
		</>
	)
}
