import { type Filter, LIST_PAGE_SIZE, type Query } from "../common/collections"
import type { ChildScope } from "../family/child"
import { MAX_SUBJECTS_PER_SCHOOL, MAX_TERM_DAYS } from "../school/schoolFields"
import { MAX_STUDENTS_PER_GRADE } from "../school/student"
import { type AbsenceNote, absenceNotesCollection } from "./absenceNote"
import { type Attendance, attendanceCollection } from "./attendance"
import { type BehaviourNote, behaviourNotesCollection } from "./behaviour"
import {
	type Assessment,
	assessmentsCollection,
	type Mark,
	marksCollection,
	MAX_ASSESSMENTS_PER_SUBJECT,
} from "./marks"

// A record keeps the grade in which it was made, so a query also returns the records of students who moved.
const MOVE_HEADROOM_FACTOR = 3
const GRADE_RECORD_LIMIT = MAX_STUDENTS_PER_GRADE * MOVE_HEADROOM_FACTOR
const CHILD_MARK_LIMIT = MAX_SUBJECTS_PER_SCHOOL * MAX_ASSESSMENTS_PER_SUBJECT * MOVE_HEADROOM_FACTOR

/** Selects one child's records at one school, in every grade. */
function getChildFilters({ familyId, schoolId, childId }: ChildScope): Filter<ChildScope>[] {
	return [
		["familyId", "==", familyId],
		["schoolId", "==", schoolId],
		["childId", "==", childId],
	]
}

function getGradeFilters(schoolId: string, grade: string): Filter<Pick<ChildScope, "schoolId" | "grade">>[] {
	return [
		["schoolId", "==", schoolId],
		["grade", "==", grade],
	]
}

/** The range must be no longer than a term. */
export function queryChildAttendance(
	scope: ChildScope,
	firstDate: string,
	lastDate: string,
): Query<Attendance> {
	return {
		collection: attendanceCollection,
		where: [...getChildFilters(scope), ["date", ">=", firstDate], ["date", "<=", lastDate]],
		limit: MAX_TERM_DAYS,
	}
}

export function queryGradeAttendance(schoolId: string, grade: string, date: string): Query<Attendance> {
	return {
		collection: attendanceCollection,
		where: [...getGradeFilters(schoolId, grade), ["date", "==", date]],
		limit: GRADE_RECORD_LIMIT,
	}
}

export function queryChildAbsenceNotes(scope: ChildScope): Query<AbsenceNote> {
	return {
		collection: absenceNotesCollection,
		where: getChildFilters(scope),
		orderBy: [["endDate", "desc"]],
		limit: 5,
	}
}

export function queryOverlappingAbsenceNote(scope: ChildScope, dates: string[]): Query<AbsenceNote> {
	return {
		collection: absenceNotesCollection,
		where: [
			["schoolId", "==", scope.schoolId],
			["childId", "==", scope.childId],
			["dates", "array-contains-any", dates],
		],
		limit: 1,
	}
}

export function queryGradeAbsenceNotes(schoolId: string, grade: string, date: string): Query<AbsenceNote> {
	return {
		collection: absenceNotesCollection,
		where: [...getGradeFilters(schoolId, grade), ["dates", "array-contains", date]],
		limit: GRADE_RECORD_LIMIT,
	}
}

export function queryChildBehaviourNotes(
	scope: ChildScope,
	sinceInstant: string | null,
): Query<BehaviourNote> {
	return {
		collection: behaviourNotesCollection,
		where: getChildFilters(scope),
		optionalWhere: [["createdAt", ">=", sinceInstant]],
		orderBy: [["createdAt", "desc"]],
		limit: LIST_PAGE_SIZE,
	}
}

export function queryChildTermMarks(scope: ChildScope, termId: string): Query<Mark> {
	return {
		collection: marksCollection,
		where: [...getChildFilters(scope), ["termId", "==", termId]],
		limit: CHILD_MARK_LIMIT,
	}
}

export function queryChildSubjectMarks(scope: ChildScope, subjectId: string, termIds: string[]): Query<Mark> {
	return {
		collection: marksCollection,
		where: [...getChildFilters(scope), ["subjectId", "==", subjectId], ["termId", "in", termIds]],
		orderBy: [["createdAt", "desc"]],
		limit: CHILD_MARK_LIMIT,
	}
}

export function queryAssessments(
	schoolId: string,
	grade: string,
	termId: string,
	subjectId: string,
): Query<Assessment> {
	return {
		collection: assessmentsCollection,
		where: [...getGradeFilters(schoolId, grade), ["termId", "==", termId], ["subjectId", "==", subjectId]],
		orderBy: [["createdAt", "desc"]],
		limit: MAX_ASSESSMENTS_PER_SUBJECT,
	}
}

/** Finds one assessment that uses a subject or a term. */
export function queryAnyAssessment(
	schoolId: string,
	subjectId: string | null,
	termId: string | null,
): Query<Assessment> {
	return {
		collection: assessmentsCollection,
		where: [["schoolId", "==", schoolId]],
		optionalWhere: [
			["subjectId", "==", subjectId],
			["termId", "==", termId],
		],
		limit: 1,
	}
}

export function queryAssessmentMarks(schoolId: string, grade: string, assessmentId: string): Query<Mark> {
	return {
		collection: marksCollection,
		where: [...getGradeFilters(schoolId, grade), ["assessmentId", "==", assessmentId]],
		limit: GRADE_RECORD_LIMIT,
	}
}
