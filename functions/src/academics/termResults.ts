import {
	childrenCollection,
	countAttendance,
	getChildScope,
	getTermAverages,
	queryChildAttendance,
	queryChildTermMarks,
	type School,
	type Term,
	type TermResults,
} from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"

/** Returns a child's averages and attendance for one term at `school`, from every grade that they were in. */
export async function getTermResults(
	reader: DocumentReader,
	school: School,
	term: Term,
	childId: string,
): Promise<TermResults> {
	const scope = { ...getChildScope(await reader.get(childrenCollection, childId)), schoolId: school.id }
	const [marks, attendance] = await Promise.all([
		reader.list(queryChildTermMarks(scope, term.id)),
		reader.list(queryChildAttendance(scope, term.startDate, term.endDate)),
	])
	return { ...getTermAverages(school.subjects, marks), attendanceTotals: countAttendance(attendance) }
}
