import {
	getIncompleteSubjectIds,
	type HandlerInput,
	type OperationOutput,
	queryGradeStudents,
} from "@najma/domain"
import { getTermResults } from "../academics/termResults"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import { getSchoolTerm } from "./reportCards"

/** Returns each student's average and missing marks, for the teacher to review before issuing. */
export async function checkReportCards(
	{ grade, termId }: HandlerInput<"checkReportCards">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"checkReportCards">> {
	requireGradeAccess(caller, grade)
	const [{ school, term }, students] = await Promise.all([
		getSchoolTerm(database, caller.schoolId, termId),
		database.list(queryGradeStudents(caller.schoolId, grade)),
	])
	const gradeResults = await Promise.all(
		students.map(async (student) => ({
			student,
			...(await getTermResults(database, school, term, student.id)),
		})),
	)
	const markedSubjectIds = gradeResults
		.flatMap(({ subjectAverages }) => subjectAverages)
		.filter(({ markCount }) => markCount > 0)
		.map(({ subject }) => subject.id)

	return {
		unmarkedSubjectIds: school.subjects.map(({ id }) => id).filter((id) => !markedSubjectIds.includes(id)),
		students: gradeResults.map(({ student: { id, name, photoUrl }, ...results }) => ({
			id,
			name,
			photoUrl,
			meanPercent: results.meanPercent,
			incompleteSubjectIds: getIncompleteSubjectIds(results, gradeResults),
		})),
	}
}
