import { addTestChild, inviteTestGuardian, uploadTestPhoto } from "../../../support/familyBuilders"
import type { TestServer } from "../../../support/server"
import { defineAreaAccess, NO_FOREIGN_ID, OWNER_RULE } from "../accessRow"
import type { Accounts } from "../accounts"

async function createRecords(server: TestServer, { parent, admin, childlessParent, joinCode }: Accounts) {
	const { childId: declinedChildId } = await addTestChild(server, parent, { joinCode })
	await server.callFunction(admin, "declineEnrollment", { childId: declinedChildId, note: "" })
	const photoUrl = await uploadTestPhoto(server, parent, "childPhoto")
	return {
		declinedChildId,
		childDetails: { name: "Nour Haddad", birthDate: "2018-06-01", allergens: ["milk" as const], photoUrl },
		invitation: await inviteTestGuardian(server, parent, childlessParent.email),
	}
}

export const familyAccess = defineAreaAccess("family", createRecords, {
	// Any parent may use a join code; the photo is what belongs to this family.
	addChild: {
		...OWNER_RULE,
		buildInput: ({ childDetails, joinCode }) => ({
			...childDetails,
			joinCode,
			grade: "4B",
			requestId: "new",
		}),
	},
	updateChild: {
		...OWNER_RULE,
		buildInput: ({ childDetails, childId }) => ({ ...childDetails, photoUrl: null, childId }),
	},
	changeSchool: {
		...OWNER_RULE,
		buildInput: ({ declinedChildId, joinCode }) => ({ childId: declinedChildId, joinCode, grade: "5A" }),
	},
	resendEnrollment: {
		...OWNER_RULE,
		buildInput: ({ declinedChildId }) => ({ childId: declinedChildId, grade: "5A" }),
	},
	removeChild: { ...OWNER_RULE, buildInput: ({ siblingId }) => ({ childId: siblingId }) },
	inviteGuardian: {
		roles: ["parent"],
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({ requestId: "new", email: "amal@example.com" }),
	},
	cancelInvitation: { ...OWNER_RULE, buildInput: ({ invitation }) => ({ invitationId: invitation.id }) },
	acceptInvitation: {
		roles: ["parent"],
		validCaller: "childlessParent",
		outsiders: { otherSchool: "invitation-invalid", otherFamily: "invitation-invalid" },
		buildInput: ({ invitation }) => ({ code: invitation.code }),
	},
	removeGuardian: { ...OWNER_RULE, buildInput: ({ guardian }) => ({ guardianId: guardian.id }) },
	leaveFamily: { roles: ["guardian"], outsiders: NO_FOREIGN_ID, buildInput: () => ({}) },
})
