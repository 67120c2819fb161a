import { randomUUID } from "node:crypto"
import { joinCodesCollection, type MediaKind, type OperationInput, type School } from "@najma/domain"
import { ONE_PIXEL_PNG_BASE64 } from "../../dev/fakes/samplePhoto"
import { issueJoinCode } from "../../functions/src/school/joinCodes"
import { createTestSchool, TEST_PASSWORD } from "./builders"
import type { TestServer } from "./server"

export async function createJoinableSchool(server: TestServer, fields: Partial<School> = {}) {
	const school = await createTestSchool(server, fields)
	await server.database.runTransaction((transaction) => issueJoinCode(transaction, school.id))
	const { code } = await server.database.get(joinCodesCollection, school.id)
	return { school, joinCode: code }
}

/** Creates an Auth user with no profile, as an interrupted sign-up leaves. */
export async function createBareAuthUser(server: TestServer) {
	const id = randomUUID()
	const email = `${id}@example.com`
	await server.auth.createUser({ uid: id, email, password: TEST_PASSWORD, emailVerified: true })
	return { id, email }
}

export async function uploadTestPhoto(server: TestServer, uploader: { id: string }, kind: MediaKind) {
	const { url } = await server.callFunction(uploader, "uploadMedia", { kind, base64: ONE_PIXEL_PNG_BASE64 })
	return url
}

export function addTestChild(
	server: TestServer,
	parent: { id: string },
	fields: Partial<OperationInput<"addChild">> & { joinCode: string },
) {
	return server.callFunction(parent, "addChild", {
		requestId: randomUUID(),
		name: "Omar Haddad",
		birthDate: "2019-02-03",
		photoUrl: null,
		allergens: [],
		grade: "4B",
		...fields,
	})
}

export function inviteTestGuardian(server: TestServer, parent: { id: string }, email: string | null) {
	return server.callFunction(parent, "inviteGuardian", { requestId: randomUUID(), email: email ?? "" })
}
