import type { Subject } from "../school/school"
import type { AttendanceTotals } from "./attendance"
import type { Assessment, Mark } from "./marks"

type Score = Pick<Mark, "score" | "maxScore">

export type SubjectAverage = { subject: Subject; percent: number | null; markCount: number }
type TermAverages = { subjectAverages: SubjectAverage[]; meanPercent: number | null }
export type TermResults = TermAverages & { attendanceTotals: AttendanceTotals }

function getMean(values: number[]): number | null {
	return values.length === 0 ? null : values.reduce((sum, value) => sum + value, 0) / values.length
}

function getScorePercent({ score, maxScore }: Score): number {
	return (score * 100) / maxScore
}

/** Returns the mean of the marks' percentages, so each counts equally whatever it is out of; null for no marks. */
export function getMeanPercent(marks: Score[]): number | null {
	return getMean(marks.map(getScorePercent))
}

export function summarizeMarks(marks: Score[]): Pick<Assessment, "markCount" | "meanPercent"> {
	return { markCount: marks.length, meanPercent: getMeanPercent(marks) }
}

/** Averages one term's marks. In `meanPercent` each subject that has a mark counts equally. */
export function getTermAverages(
	subjects: Subject[],
	marks: (Score & Pick<Mark, "subjectId">)[],
): TermAverages {
	const subjectAverages = subjects.map((subject) => {
		const subjectMarks = marks.filter(({ subjectId }) => subjectId === subject.id)
		return { subject, percent: getMeanPercent(subjectMarks), markCount: subjectMarks.length }
	})
	return { subjectAverages, meanPercent: getMean(subjectAverages.flatMap(({ percent }) => percent ?? [])) }
}

export function formatPercent(percent: number): string {
	return `${Math.round(percent)}%`
}
