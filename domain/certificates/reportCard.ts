import { formatPercent, type TermResults } from "../academics"
import { ATTENDANCE_STATUSES } from "../academics/attendance"
import { isolateLeftToRight } from "../common/text"
import { localizeText } from "../locales/translator"
import type { Term } from "../school/school"
import type { CertificateWording, TableBody } from "./content"

const SCHOOL_YEAR_START = "08-01"

/** Returns the school year that holds `localDate`, such as "2026–2027". */
export function formatSchoolYear(localDate: string): string {
	const startYear = Number(localDate.slice(0, 4)) - (localDate.slice(5) < SCHOOL_YEAR_START ? 1 : 0)
	return isolateLeftToRight(`${startYear}–${startYear + 1}`)
}

/** Returns the ids of the subjects in which a student has fewer marks than some classmate. */
export function getIncompleteSubjectIds(results: TermResults, gradeResults: TermResults[]): string[] {
	const gradeAverages = gradeResults.flatMap(({ subjectAverages }) => subjectAverages)
	return results.subjectAverages
		.filter(({ subject, markCount }) =>
			gradeAverages.some((average) => average.subject.id === subject.id && average.markCount > markCount),
		)
		.map(({ subject }) => subject.id)
}

function buildTotals({ meanPercent, attendanceTotals }: TermResults): TableBody["totals"] {
	const average = {
		label: localizeText((t) => t("certificates.report.average")),
		value: localizeText(() => formatPercent(meanPercent ?? 0)),
	}
	// Zeros would read as a child who never came, at a school that takes no attendance in the app.
	if (Object.values(attendanceTotals).every((dayCount) => dayCount === 0)) return [average]

	const attendance = ATTENDANCE_STATUSES.map((status) => ({
		label: localizeText((t) => t(`certificates.report.${status}`)),
		value: localizeText(() => String(attendanceTotals[status])),
	}))
	return [average, ...attendance]
}

/** A subject in which the student has no mark is left off. */
export function buildReportCardWording(
	term: Term,
	grade: string,
	results: TermResults,
	comment: string,
): CertificateWording {
	const rows = results.subjectAverages.flatMap(({ subject, percent }) =>
		percent === null
			? []
			: [{ label: subject.name, value: localizeText(() => formatPercent(percent)), ratio: percent / 100 }],
	)
	const caption = localizeText((t) =>
		t("certificates.report.caption", { grade, schoolYear: formatSchoolYear(term.endDate) }),
	)
	return {
		kind: "report",
		emblem: "graduationCap",
		label: localizeText((t) => t("certificates.kinds.report")),
		title: localizeText((t, language) => t("certificates.report.title", { term: term.name[language] })),
		body: { type: "table", caption, rows, totals: buildTotals(results), comment },
	}
}
