import { randomUUID } from "node:crypto"
import { familiesCollection, usersCollection } from "@najma/domain"
import { createEmptyTestFamily } from "../../support/builders"
import { createBareAuthUser } from "../../support/familyBuilders"
import { createTestServer } from "../../support/server"

const server = createTestServer()
const PROFILE = { name: "Sara Haddad", phone: "+966501234567", locale: "en" } as const

describe("createProfile", () => {
	it("gives a parent an empty family", async () => {
		const user = await createBareAuthUser(server)

		await server.callFunction(user, "createProfile", { ...PROFILE, role: "parent" })

		expect(await server.listWhere(familiesCollection, "ownerId", user.id)).toMatchObject([
			{ ownerName: "Sara Haddad", childIds: [], guardianIds: [] },
		])
	})

	it("gives staff no membership", async () => {
		const user = await createBareAuthUser(server)

		await server.callFunction(user, "createProfile", { ...PROFILE, role: "staff" })

		expect(await server.database.get(usersCollection, user.id)).toMatchObject({
			email: user.email,
			familyId: null,
			schoolId: null,
			permissions: [],
		})
	})

	it("refuses the token of a deleted Auth user", async () => {
		await expect(
			server.callFunction({ id: randomUUID() }, "createProfile", { ...PROFILE, role: "parent" }),
		).rejects.toMatchObject({ code: "unauthenticated" })
	})

	it("cannot change an existing account's role", async () => {
		const { parent } = await createEmptyTestFamily(server)

		await server.callFunction(parent, "createProfile", { ...PROFILE, role: "staff" })

		expect(await server.database.get(usersCollection, parent.id)).toMatchObject({ role: "parent" })
	})
})

describe("updateProfile", () => {
	it("renames the family's owner", async () => {
		const { family, parent } = await createEmptyTestFamily(server)

		await server.callFunction(parent, "updateProfile", { ...PROFILE, name: "Sara Nasser", photoUrl: null })

		expect(await server.database.get(familiesCollection, family.id)).toMatchObject({
			ownerName: "Sara Nasser",
		})
	})

	it("refuses a photo that the user did not upload", async () => {
		const { parent } = await createEmptyTestFamily(server)

		await expect(
			server.callFunction(parent, "updateProfile", { ...PROFILE, photoUrl: "https://example.com/photo.png" }),
		).rejects.toMatchObject({ code: "not-found" })
	})
})
