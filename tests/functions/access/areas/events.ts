import { TEST_TODAY, type TestServer } from "../../../support/server"
import {
	ADMIN_RULE,
	ADULT_RULE,
	defineAreaAccess,
	FAMILY_MEMBERS,
	FAMILY_RECORD,
	GRADE_NAME,
	GRADE_STAFF,
	GRADE_STAFF_RULE,
	NO_FOREIGN_ID,
} from "../accessRow"
import type { Accounts } from "../accounts"

/** Starts five minutes after TEST_NOW, so a class can be joined and an event still takes registrations. */
const SLOT = {
	title: "Science fair",
	illustration: "microscope",
	date: TEST_TODAY,
	startTime: "10:05",
	endTime: "11:00",
} as const
const CLASS_DRAFT = { ...SLOT, grade: "4B", roomName: "Lab", meetingUrl: "https://meet.example.com/lab" }
const EVENT_DRAFT = { ...SLOT, location: "Main hall", description: "Bring a project", capacity: 20 }

async function createRecords(server: TestServer, { admin, teacher, parent, childId }: Accounts) {
	const { classId } = await server.callFunction(teacher, "scheduleVirtualClass", {
		...CLASS_DRAFT,
		requestId: "class",
	})
	const { eventId } = await server.callFunction(admin, "createEvent", { ...EVENT_DRAFT, requestId: "event" })
	await server.callFunction(parent, "registerForEvent", { eventId, childIds: [childId] })
	return { classId, eventId }
}

export const eventsAccess = defineAreaAccess("events", createRecords, {
	scheduleVirtualClass: {
		roles: GRADE_STAFF,
		outsiders: GRADE_NAME,
		buildInput: () => ({ ...CLASS_DRAFT, requestId: "new" }),
	},
	updateVirtualClass: { ...GRADE_STAFF_RULE, buildInput: ({ classId }) => ({ ...CLASS_DRAFT, classId }) },
	cancelVirtualClass: { ...GRADE_STAFF_RULE, buildInput: ({ classId }) => ({ classId }) },
	joinVirtualClass: {
		roles: FAMILY_MEMBERS,
		isReadOnly: true,
		outsiders: FAMILY_RECORD,
		buildInput: ({ classId, childId }) => ({ classId, childId }),
	},
	createEvent: {
		roles: ["admin"],
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({ ...EVENT_DRAFT, requestId: "new" }),
	},
	updateEvent: { ...ADMIN_RULE, buildInput: ({ eventId }) => ({ ...EVENT_DRAFT, eventId }) },
	cancelEvent: { ...ADMIN_RULE, buildInput: ({ eventId }) => ({ eventId }) },
	registerForEvent: {
		...ADULT_RULE,
		buildInput: ({ eventId, siblingId }) => ({ eventId, childIds: [siblingId] }),
	},
	cancelEventRegistration: { ...ADULT_RULE, buildInput: ({ eventId, childId }) => ({ eventId, childId }) },
})
