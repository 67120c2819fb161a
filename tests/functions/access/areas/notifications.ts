import { getRequestDocumentId } from "@najma/domain"
import type { TestServer } from "../../../support/server"
import {
	type AccessRule,
	ALL_ROLES,
	defineAreaAccess,
	GRADE_NAME,
	GRADE_STAFF,
	GRADE_STAFF_RULE,
	NO_FOREIGN_ID,
} from "../accessRow"
import type { Accounts } from "../accounts"

const ANNOUNCEMENT = { audience: "4B", title: "Sports day", body: "Bring a hat." }

async function createRecords(server: TestServer, { teacher }: Accounts) {
	await server.callFunction(teacher, "postAnnouncement", { ...ANNOUNCEMENT, requestId: "announcement" })
	return { announcementId: getRequestDocumentId(teacher.id, "announcement") }
}

const OWN_ACCOUNT_RULE: AccessRule = { roles: ALL_ROLES, outsiders: NO_FOREIGN_ID }

export const notificationsAccess = defineAreaAccess("notifications", createRecords, {
	markAllNotificationsRead: { ...OWN_ACCOUNT_RULE, buildInput: () => ({}) },
	getPushAvailability: { ...OWN_ACCOUNT_RULE, isReadOnly: true, buildInput: () => ({}) },
	registerDevice: { ...OWN_ACCOUNT_RULE, buildInput: () => ({ token: "device-token", platform: "ios" }) },
	postAnnouncement: {
		roles: GRADE_STAFF,
		outsiders: GRADE_NAME,
		buildInput: () => ({ ...ANNOUNCEMENT, requestId: "new" }),
	},
	deleteAnnouncement: { ...GRADE_STAFF_RULE, buildInput: ({ announcementId }) => ({ announcementId }) },
})
