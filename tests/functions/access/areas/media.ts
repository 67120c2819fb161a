import { ONE_PIXEL_PNG_BASE64 } from "../../../../dev/fakes/samplePhoto"
import { uploadTestPhoto } from "../../../support/familyBuilders"
import type { TestServer } from "../../../support/server"
import { ALL_ROLES, defineAreaAccess, FAMILY_RECORD, NO_FOREIGN_ID } from "../accessRow"
import type { Accounts } from "../accounts"

async function createRecords(server: TestServer, { parent }: Accounts) {
	return { url: await uploadTestPhoto(server, parent, "childPhoto") }
}

export const mediaAccess = defineAreaAccess("media", createRecords, {
	uploadMedia: {
		roles: ALL_ROLES,
		outsiders: NO_FOREIGN_ID,
		buildInput: () => ({ kind: "profilePhoto", base64: ONE_PIXEL_PNG_BASE64 }),
	},
	removeMedia: { roles: ALL_ROLES, outsiders: FAMILY_RECORD, buildInput: ({ url }) => ({ url }) },
})
