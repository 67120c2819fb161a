import { getMeanPercent, getTermLabel, type Mark, queryChildSubjectMarks, type Term } from "@najma/domain"
import type { ReactElement } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { ListRow } from "../ui/ListRow"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SkeletonBlock } from "../ui/Skeleton"
import type { SectionProps } from "./sections"
import { TermChart } from "./TermChart"

const CHART_TERM_COUNT = 4

type Props = SectionProps & { subjectId: string; term: Term }

/** One subject's average in `term` and the terms before it, above the marks of `term`. */
export function SubjectHistory({ school, scope, subjectId, term }: Props): ReactElement {
	const { t, language } = useLocale()
	const { formatInstantDay } = useDateFormat(school.timeZone)
	const chartTerms = school.terms
		.filter(({ startDate }) => startDate <= term.startDate)
		.slice(-CHART_TERM_COUNT)
	const result = useLiveQuery(
		queryChildSubjectMarks(
			scope,
			subjectId,
			chartTerms.map(({ id }) => id),
		),
	)

	function listTermMarks({ id }: Term): Mark[] {
		return (result.data ?? []).filter(({ termId }) => termId === id)
	}

	const marks = listTermMarks(term)
	const bars = chartTerms.map((chartTerm) => ({
		id: chartTerm.id,
		label: getTermLabel(school, chartTerm, language),
		percent: getMeanPercent(listTermMarks(chartTerm)),
	}))
	return (
		<QueryView isCompact result={result} skeleton={<SkeletonBlock height={160} radius="field" />}>
			{() => (
				<>
					<TermChart bars={bars} />
					{marks.length > 0 && (
						<RowGroup variant="muted">
							{marks.map(({ id, title, score, maxScore, createdAt }) => (
								<ListRow
									key={id}
									title={title}
									subtitle={formatInstantDay(createdAt)}
									trailing={<AppText bold>{t("academics.grades.score", { score, maxScore })}</AppText>}
								/>
							))}
						</RowGroup>
					)}
				</>
			)}
		</QueryView>
	)
}
