import { loginCodesCollection } from "@najma/domain"
import { uploadTestPhoto } from "../../../support/familyBuilders"
import type { TestServer } from "../../../support/server"
import {
	ADULTS,
	ALL_ROLES,
	ALL_STAFF,
	defineAreaAccess,
	FAMILY_RECORD,
	NO_FOREIGN_ID,
	OWNER_RULE,
} from "../accessRow"
import { type Accounts, CONTACT_DETAILS } from "../accounts"

async function createRecords(server: TestServer, { parent, childId }: Accounts) {
	await server.callFunction(parent, "issueLoginCode", { childId })
	// Reaching this status through childLogin takes 51 wrong codes.
	await server.updateDocument(loginCodesCollection, childId, { status: "awaitingOwner" })
	return { photoUrl: await uploadTestPhoto(server, parent, "profilePhoto") }
}

export const authAccess = defineAreaAccess("auth", createRecords, {
	// Each account has its profile already, so this is a repeated call.
	createProfile: {
		roles: ALL_ROLES,
		isReadOnly: true,
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({ ...CONTACT_DETAILS, role: "staff", locale: "en" }),
	},
	updateProfile: {
		roles: [...ADULTS, ...ALL_STAFF],
		outsiders: FAMILY_RECORD,
		buildInput: ({ photoUrl }) => ({ ...CONTACT_DETAILS, photoUrl }),
	},
	refreshClaims: { roles: ALL_ROLES, isReadOnly: true, outsiders: NO_FOREIGN_ID, buildInput: () => ({}) },
	deleteAccount: {
		roles: [...ADULTS, ...ALL_STAFF],
		// The parent has an open payout, which blocks deletion.
		validCaller: "guardian",
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({}),
	},
	issueLoginCode: { ...OWNER_RULE, buildInput: ({ childId }) => ({ childId }) },
	decideChildLogin: { ...OWNER_RULE, buildInput: ({ childId }) => ({ childId, isAllowed: true }) },
	revokeChildSessions: { ...OWNER_RULE, buildInput: ({ childId }) => ({ childId }) },
})
