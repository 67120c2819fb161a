import { handoverCodesCollection } from "@najma/domain"
import type { TestServer } from "../../../support/server"
import { ADULT_RULE, defineAreaAccess, SCHOOL_RECORD } from "../accessRow"
import type { Accounts } from "../accounts"

async function createRecords(server: TestServer, { parent, schoolId, childId }: Accounts) {
	const { groupId } = await server.callFunction(parent, "startPickup", {
		requestId: "pickup",
		schoolId,
		childIds: [childId],
	})
	const { handoverCode } = await server.database.get(handoverCodesCollection, groupId)
	return { groupId, handoverCode }
}

export const dismissalAccess = defineAreaAccess("dismissal", createRecords, {
	startPickup: {
		...ADULT_RULE,
		buildInput: ({ schoolId, siblingId }) => ({ requestId: "new", schoolId, childIds: [siblingId] }),
	},
	addPickupSibling: {
		...ADULT_RULE,
		buildInput: ({ groupId, siblingId }) => ({ groupId, childId: siblingId }),
	},
	advancePickup: { ...ADULT_RULE, buildInput: ({ groupId }) => ({ groupId, status: "arrived" }) },
	cancelPickup: { ...ADULT_RULE, buildInput: ({ groupId }) => ({ groupId }) },
	// The fixture's code is not locked, so it is kept.
	renewHandoverCode: { ...ADULT_RULE, isReadOnly: true, buildInput: ({ groupId }) => ({ groupId }) },
	confirmHandover: {
		roles: ["officer"],
		outsiders: SCHOOL_RECORD,
		buildInput: ({ groupId, familyId, childId, handoverCode }) => ({
			groupId,
			familyId,
			childIds: [childId],
			handoverCode,
		}),
	},
})
