import { addTestChild } from "../../../support/familyBuilders"
import type { TestServer } from "../../../support/server"
import { ADMIN_RULE, ALL_STAFF, defineAreaAccess, GRADE_STAFF_RULE, NO_FOREIGN_ID } from "../accessRow"
import type { Accounts } from "../accounts"

async function createRecords(server: TestServer, { parent, joinCode }: Accounts) {
	return { pendingChild: await addTestChild(server, parent, { joinCode }) }
}

/** A join code is meant for people outside the school, and grants them nothing. */
const JOIN_CODE_RESULTS = NO_FOREIGN_ID

export const schoolAccess = defineAreaAccess("school", createRecords, {
	findSchool: {
		roles: ["parent", ...ALL_STAFF],
		isReadOnly: true,
		outsiders: JOIN_CODE_RESULTS,
		buildInput: ({ joinCode }) => ({ joinCode }),
	},
	registerSchool: {
		roles: ALL_STAFF,
		validCaller: "newStaff",
		outsiders: NO_FOREIGN_ID,
		buildInput: ({ settings }) => ({ ...settings, requestId: "new", country: "SA", currency: "SAR" }),
	},
	updateSchool: {
		roles: ["admin"],
		outsiders: NO_FOREIGN_ID,
		buildInput: ({ settings }) => ({ ...settings, defaultDailyLimitMinor: 2000 }),
	},
	replaceJoinCode: { roles: ["admin"], outsiders: NO_FOREIGN_ID, buildInput: () => ({}) },
	requestStaffAccess: {
		roles: ALL_STAFF,
		validCaller: "newStaff",
		outsiders: JOIN_CODE_RESULTS,
		buildInput: ({ joinCode }) => ({ joinCode }),
	},
	cancelStaffRequest: {
		roles: ALL_STAFF,
		validCaller: "pendingStaff",
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({}),
	},
	setStaffAccess: {
		...ADMIN_RULE,
		buildInput: ({ pendingStaff }) => ({ userId: pendingStaff.id, permissions: ["teacher"], grades: ["4B"] }),
	},
	removeStaff: { ...ADMIN_RULE, buildInput: ({ teacher }) => ({ userId: teacher.id }) },
	getEnrollmentChecks: {
		...GRADE_STAFF_RULE,
		isReadOnly: true,
		buildInput: ({ pendingChild }) => pendingChild,
	},
	confirmEnrollment: { ...GRADE_STAFF_RULE, buildInput: ({ pendingChild }) => pendingChild },
	declineEnrollment: {
		...GRADE_STAFF_RULE,
		buildInput: ({ pendingChild }) => ({ ...pendingChild, note: "Wrong grade" }),
	},
	moveStudents: { ...ADMIN_RULE, buildInput: ({ childId }) => ({ childIds: [childId], grade: "5A" }) },
	withdrawStudent: { ...ADMIN_RULE, buildInput: ({ childId }) => ({ childId }) },
})
