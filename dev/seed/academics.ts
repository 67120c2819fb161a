import {
	addDays,
	type AttendanceStatus,
	BEHAVIOUR_PRESETS,
	type BehaviourPresetId,
	isSchoolDay,
	queryGradeStudents,
	type School,
	schoolsCollection,
} from "@najma/domain"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import type { SeedContext } from "./seedContext"

const { admin, teacher, parent, layla, omar, noor } = SEED_ACCOUNTS

type SeedClass = { grade: string; staff: { id: string }; schoolDayCount: number; subjectCount: number }

const CLASSES: SeedClass[] = [
	{ grade: "4B", staff: teacher, schoolDayCount: 15, subjectCount: 5 },
	{ grade: "2A", staff: teacher, schoolDayCount: 6, subjectCount: 3 },
	{ grade: "6A", staff: admin, schoolDayCount: 6, subjectCount: 3 },
]

/** Keyed by child id, then by how many school days ago. */
const ATTENDANCE_EXCEPTIONS: Record<string, Record<number, AttendanceStatus>> = {
	[layla.id]: { 1: "late", 3: "excused", 11: "absent" },
	[omar.id]: { 2: "absent" },
	parent1_child: { 0: "late" },
	parent2_child: { 0: "excused" },
	parent4_child: { 0: "absent", 6: "late" },
}

const ASSESSMENTS = [
	{ key: "exam", termId: "term1", title: "End-of-term test", maxScore: 50, dayOffset: -36 },
	{ key: "quiz", termId: "term2", title: "Unit quiz", maxScore: 40, dayOffset: -16 },
	{ key: "project", termId: "term2", title: "Class project", maxScore: 100, dayOffset: -5 },
]

type SeedNote = {
	grade: string
	childIds: string[]
	presetId: BehaviourPresetId
	text?: string
	dayOffset: number
}

const BEHAVIOUR_NOTES: SeedNote[] = [
	{
		grade: "4B",
		childIds: [layla.id],
		presetId: "unprepared",
		text: "She needs her ruler for geometry.",
		dayOffset: -17,
	},
	{
		grade: "4B",
		childIds: [layla.id, "parent0_child", "parent1_child"],
		presetId: "teamwork",
		dayOffset: -10,
	},
	{ grade: "6A", childIds: [noor.id], presetId: "workedHard", dayOffset: -3 },
	{
		grade: "2A",
		childIds: [omar.id],
		presetId: "improved",
		text: "He read a whole page aloud.",
		dayOffset: -2,
	},
	{
		grade: "4B",
		childIds: [layla.id],
		presetId: "helpedClassmate",
		text: "She explained fractions to her table.",
		dayOffset: -1,
	},
]

/** Returns the day offsets of recent school days, latest first. */
function listSchoolDayOffsets(school: School, today: string): number[] {
	return Array.from({ length: 30 }, (_, index) => -index).filter((offset) =>
		isSchoolDay(school, addDays(today, offset)),
	)
}

async function seedAttendance(
	context: SeedContext,
	{ grade, staff }: SeedClass,
	childIds: string[],
	dayOffsets: number[],
): Promise<void> {
	for (const [dayIndex, dayOffset] of dayOffsets.entries()) {
		// The latest day of 2A is left for the teacher to take.
		if (grade === "2A" && dayIndex === 0) continue
		context.setTime(dayOffset, "07:45")
		await context.callFunction(staff, "saveAttendance", {
			grade,
			date: addDays(context.today, dayOffset),
			entries: childIds.map((childId) => ({
				childId,
				status: ATTENDANCE_EXCEPTIONS[childId]?.[dayIndex] ?? "present",
			})),
		})
	}
}

async function seedMarks(
	context: SeedContext,
	{ grade, staff }: SeedClass,
	childIds: string[],
	subjectIds: string[],
): Promise<void> {
	for (const [assessmentIndex, { key, dayOffset, ...assessment }] of ASSESSMENTS.entries()) {
		context.setTime(dayOffset, "14:00")
		for (const [subjectIndex, subjectId] of subjectIds.entries()) {
			const scores = childIds.map((childId, childIndex) => {
				const lostPoints = (childIndex * 7 + subjectIndex * 5 + assessmentIndex * 6) % 11
				return { childId, score: assessment.maxScore - lostPoints }
			})
			const requestId = `${grade}-${subjectId}-${key}`
			await context.callFunction(staff, "saveAssessment", {
				...assessment,
				requestId,
				assessmentId: null,
				grade,
				subjectId,
				scores,
			})
		}
	}
}

async function seedBehaviour(context: SeedContext, { grade, staff }: SeedClass): Promise<void> {
	for (const { dayOffset, text = "", ...note } of BEHAVIOUR_NOTES) {
		if (note.grade !== grade) continue
		context.setTime(dayOffset, "11:20")
		const { kind } = BEHAVIOUR_PRESETS[note.presetId]
		await context.callFunction(staff, "addBehaviourNotes", { ...note, requestId: note.presetId, kind, text })
	}
}

function seedAbsenceNote(
	context: SeedContext,
	author: { id: string },
	childId: string,
	text: string,
	dayOffset = 0,
): Promise<void> {
	const date = addDays(context.today, dayOffset)
	context.setTime(dayOffset, "06:50")
	return context.callFunction(author, "sendAbsenceNote", {
		requestId: "absence",
		childId,
		startDate: date,
		endDate: date,
		reason: "appointment",
		text,
	})
}

export async function seedAcademics(context: SeedContext): Promise<void> {
	const school = await context.database.get(schoolsCollection, SEED_SCHOOL_ID)
	const dayOffsets = listSchoolDayOffsets(school, context.today)
	const subjectIds = school.subjects.map(({ id }) => id)
	await seedAbsenceNote(context, parent, layla.id, "Eye test in the morning", dayOffsets[3])
	await seedAbsenceNote(context, { id: "parent2" }, "parent2_child", "dentist", dayOffsets[0])

	for (const seedClass of CLASSES) {
		const students = await context.database.list(queryGradeStudents(school.id, seedClass.grade))
		const childIds = students.map(({ id }) => id)
		await seedAttendance(context, seedClass, childIds, dayOffsets.slice(0, seedClass.schoolDayCount))
		await seedMarks(context, seedClass, childIds, subjectIds.slice(0, seedClass.subjectCount))
		await seedBehaviour(context, seedClass)
	}
}
