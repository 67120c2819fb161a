import {
	AppError,
	buildReportCardWording,
	type CertificateWording,
	type School,
	schoolsCollection,
	type Student,
	type Term,
} from "@najma/domain"
import { getTermResults } from "../academics/termResults"
import type { DocumentReader } from "../core/documentReader"

type SchoolTerm = { school: School; term: Term }

export async function getSchoolTerm(
	reader: DocumentReader,
	schoolId: string,
	termId: string | null,
): Promise<SchoolTerm> {
	const school = await reader.get(schoolsCollection, schoolId)
	const term = school.terms.find(({ id }) => id === termId)
	if (!term) throw new AppError("not-found", `schoolId=${schoolId} has no termId=${termId}`)
	return { school, term }
}

/** Reads a student's current marks and attendance. Throws "report-has-no-marks". */
export async function loadReportCardWording(
	reader: DocumentReader,
	{ school, term }: SchoolTerm,
	student: Pick<Student, "id" | "name" | "grade">,
	comment = "",
): Promise<CertificateWording> {
	const results = await getTermResults(reader, school, term, student.id)
	if (results.meanPercent === null) {
		throw new AppError("report-has-no-marks", `childId=${student.id} has no mark in termId=${term.id}`, {
			name: student.name,
		})
	}
	return buildReportCardWording(term, student.grade, results, comment)
}
