import { getRequestDocumentId } from "@najma/domain"
import { TEST_TODAY, type TestServer } from "../../../support/server"
import { ADULT_RULE, defineAreaAccess, GRADE_STAFF_RULE, TOMORROW } from "../accessRow"
import type { Accounts } from "../accounts"

async function createRecords(server: TestServer, { teacher, parent, childId, subjectId, termId }: Accounts) {
	const requestId = "academics"
	const assessment = {
		grade: "4B",
		subjectId,
		termId,
		title: "Quiz",
		maxScore: 10,
		scores: [{ childId, score: 8 }],
	}
	const behaviour = {
		grade: "4B",
		childIds: [childId],
		kind: "positive" as const,
		presetId: "teamwork" as const,
		text: "Well done",
	}
	const absence = { childId, reason: "illness" as const, text: "Fever" }
	await server.callFunction(teacher, "saveAssessment", { ...assessment, requestId, assessmentId: null })
	await server.callFunction(teacher, "addBehaviourNotes", { ...behaviour, requestId })
	await server.callFunction(parent, "sendAbsenceNote", {
		...absence,
		requestId,
		startDate: TEST_TODAY,
		endDate: TEST_TODAY,
	})
	return {
		assessment,
		behaviour,
		absence,
		assessmentId: getRequestDocumentId(teacher.id, requestId),
		behaviourNoteId: `${getRequestDocumentId(teacher.id, requestId)}_${childId}`,
		absenceNoteId: getRequestDocumentId(parent.id, requestId),
	}
}

export const academicsAccess = defineAreaAccess("academics", createRecords, {
	saveAttendance: {
		...GRADE_STAFF_RULE,
		buildInput: ({ childId, familyId }) => ({
			familyIds: [familyId],
			grade: "4B",
			date: TEST_TODAY,
			entries: [{ childId, status: "late" }],
		}),
	},
	saveAssessment: {
		...GRADE_STAFF_RULE,
		buildInput: ({ assessment, assessmentId }) => ({ ...assessment, assessmentId, requestId: "new" }),
	},
	deleteAssessment: { ...GRADE_STAFF_RULE, buildInput: ({ assessmentId }) => ({ assessmentId }) },
	addBehaviourNotes: {
		...GRADE_STAFF_RULE,
		buildInput: ({ behaviour, familyId }) => ({ ...behaviour, familyIds: [familyId], requestId: "new" }),
	},
	deleteBehaviourNote: {
		...GRADE_STAFF_RULE,
		buildInput: ({ behaviourNoteId }) => ({ noteId: behaviourNoteId }),
	},
	sendAbsenceNote: {
		...ADULT_RULE,
		buildInput: ({ absence }) => ({ ...absence, requestId: "new", startDate: TOMORROW, endDate: TOMORROW }),
	},
	deleteAbsenceNote: { ...ADULT_RULE, buildInput: ({ absenceNoteId }) => ({ noteId: absenceNoteId }) },
})
