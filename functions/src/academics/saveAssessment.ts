import {
	AppError,
	type Assessment,
	assessmentsCollection,
	getChildScope,
	getFirstName,
	getRequestDocumentId,
	type HandlerInput,
	type Mark,
	marksCollection,
	MAX_ASSESSMENTS_PER_SUBJECT,
	queryAssessmentMarks,
	queryAssessments,
	type School,
	schoolsCollection,
	type Student,
	type Subject,
	summarizeMarks,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { notifyFamilyAdults } from "../school/recipients"
import { getGradeStudent } from "./gradeStudents"

type Input = HandlerInput<"saveAssessment">

function getAssessedSubject(school: School, { subjectId, termId }: Input): Subject {
	const subject = school.subjects.find(({ id }) => id === subjectId)
	if (!subject || !school.terms.some(({ id }) => id === termId)) {
		throw new AppError("not-found", `schoolId=${school.id} lacks subjectId=${subjectId} or termId=${termId}`)
	}
	return subject
}

function requireSameScope(assessment: Assessment | null, schoolId: string, input: Input): void {
	const fields = ["grade", "subjectId", "termId"] as const
	if (assessment?.schoolId !== schoolId || fields.some((field) => assessment[field] !== input[field])) {
		throw new AppError(
			"not-found",
			`assessmentId=${input.assessmentId} is not in the given grade, subject and term`,
		)
	}
}

async function requireAssessmentCapacity(
	transaction: Transaction,
	schoolId: string,
	input: Input,
): Promise<void> {
	const { grade, termId, subjectId } = input
	const assessments = await transaction.list(queryAssessments(schoolId, grade, termId, subjectId))
	if (assessments.length >= MAX_ASSESSMENTS_PER_SUBJECT) {
		throw new AppError(
			"too-many-assessments",
			`subjectId=${subjectId} has ${assessments.length} assessments`,
			{
				limit: MAX_ASSESSMENTS_PER_SUBJECT,
			},
		)
	}
}

function requireScoresWithin(marks: Mark[], maxScore: number): void {
	const score = Math.max(...marks.map((mark) => mark.score))
	if (score > maxScore) {
		throw new AppError("max-score-too-low", `saved score=${score} exceeds maxScore=${maxScore}`, { score })
	}
}

function notifyMark(transaction: Transaction, student: Student, subject: Subject, mark: Mark): Promise<void> {
	const { title, score, maxScore } = mark
	return notifyFamilyAdults(transaction, student, {
		kind: "markPosted",
		quotedRecord: { collection: assessmentsCollection, id: mark.assessmentId },
		renderText: (t, language) => ({
			title: t("academics.notifications.markTitle", {
				name: getFirstName(student.name),
				subject: subject.name[language],
			}),
			body: t("academics.notifications.markBody", { title, score, maxScore }),
		}),
	})
}

/** Creates or corrects an assessment. Children whom `scores` omits, such as those who moved, keep their marks. */
export async function saveAssessment(input: Input, { caller, database }: StaffContext): Promise<void> {
	const { grade, subjectId, termId, title, maxScore } = input
	const { schoolId } = caller
	const assessmentId = input.assessmentId ?? getRequestDocumentId(caller.id, input.requestId)
	const scoresByChildId = new Map(input.scores.map(({ childId, score }) => [childId, score]))
	requireGradeAccess(caller, grade)

	await database.runTransaction(async (transaction) => {
		const [school, savedAssessment, savedMarks, students] = await Promise.all([
			transaction.get(schoolsCollection, schoolId),
			transaction.find(assessmentsCollection, assessmentId),
			transaction.list(queryAssessmentMarks(schoolId, grade, assessmentId)),
			Promise.all([...scoresByChildId.keys()].map((id) => getGradeStudent(transaction, caller, grade, id))),
		])
		const subject = getAssessedSubject(school, input)
		if (savedAssessment || input.assessmentId) requireSameScope(savedAssessment, schoolId, input)
		else await requireAssessmentCapacity(transaction, schoolId, input)

		const createdAt = savedAssessment?.createdAt ?? transaction.now.toISOString()
		const details = { subjectId, termId, title, maxScore, createdAt }
		const marks = savedMarks
			.filter(({ childId }) => !scoresByChildId.has(childId))
			.map((mark) => ({ ...mark, ...details }))
		requireScoresWithin(marks, maxScore)

		const notifications: Promise<void>[] = []
		for (const student of students) {
			const id = `${assessmentId}_${student.id}`
			const score = scoresByChildId.get(student.id) ?? null
			const savedMark = savedMarks.find((mark) => mark.id === id)
			if (score === null) {
				if (savedMark) transaction.delete(marksCollection, id)
				continue
			}
			const mark = { ...getChildScope(student), ...details, id, assessmentId, score }
			marks.push(mark)
			if (score !== savedMark?.score) notifications.push(notifyMark(transaction, student, subject, mark))
		}

		for (const mark of marks) transaction.set(marksCollection, mark)
		transaction.set(assessmentsCollection, {
			...details,
			id: assessmentId,
			schoolId,
			grade,
			...summarizeMarks(marks),
		})
		await Promise.all(notifications)
	})
}
