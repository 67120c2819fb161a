import {
	childrenCollection,
	enrollmentsCollection,
	familiesCollection,
	getParentWalletId,
	parentWalletsCollection,
	studentsCollection,
	usersCollection,
} from "@najma/domain"
import { createEmptyTestFamily, createTestFamily, createTestStaff } from "../../support/builders"
import { addTestChild, createJoinableSchool, uploadTestPhoto } from "../../support/familyBuilders"
import { createTestServer } from "../../support/server"

const server = createTestServer()
const DETAILS = { name: "Leila Haddad", birthDate: "2017-05-14", allergens: [], photoUrl: null }

async function createParentAndSchool() {
	const [familyFixture, schoolFixture] = await Promise.all([
		createEmptyTestFamily(server),
		createJoinableSchool(server),
	])
	return { ...familyFixture, ...schoolFixture }
}

describe("addChild", () => {
	it("creates a pending child at the join code's school", async () => {
		const { parent, school, joinCode } = await createParentAndSchool()

		const { childId } = await addTestChild(server, parent, { joinCode: ` ${joinCode.toLowerCase()} ` })

		expect(await server.database.get(childrenCollection, childId)).toMatchObject({
			name: "Omar Haddad",
			schoolId: school.id,
			enrollmentStatus: "pending",
			dailyLimitMinor: 5000,
		})
	})

	it("gives the child a profile with the child's id", async () => {
		const { family, parent, joinCode } = await createParentAndSchool()

		const { childId } = await addTestChild(server, parent, { joinCode })

		expect(await server.database.get(usersCollection, childId)).toMatchObject({
			role: "child",
			familyId: family.id,
			enrolledSchoolIds: [],
		})
	})

	it("adds one child for a retried request", async () => {
		const { family, parent, joinCode } = await createParentAndSchool()
		await addTestChild(server, parent, { joinCode, requestId: "request" })

		const { childId } = await addTestChild(server, parent, { joinCode, requestId: "request" })

		expect(await server.database.get(familiesCollection, family.id)).toMatchObject({ childIds: [childId] })
	})

	it.each([
		[{ joinCode: "00000000" }, "join-code-invalid"],
		[{ grade: "9Z" }, "grade-unknown"],
		[{ birthDate: "2027-03-09" }, "birth-date-implausible"],
		[{ birthDate: "1990-01-01" }, "birth-date-implausible"],
		[{ name: "x".repeat(61) }, "invalid-input"],
	])("refuses %j with %s", async (fields, code) => {
		const { parent, joinCode } = await createParentAndSchool()

		await expect(addTestChild(server, parent, { joinCode, ...fields })).rejects.toMatchObject({ code })
	})

	it("refuses a photo that another user uploaded", async () => {
		const [{ parent, joinCode }, otherFamily] = await Promise.all([
			createParentAndSchool(),
			createEmptyTestFamily(server),
		])
		const photoUrl = await uploadTestPhoto(server, otherFamily.parent, "childPhoto")

		await expect(addTestChild(server, parent, { joinCode, photoUrl })).rejects.toMatchObject({
			code: "not-found",
		})
	})

	it("refuses a thirteenth child", async () => {
		const { family, parent, joinCode } = await createParentAndSchool()
		const childIds = Array.from({ length: 12 }, (_, index) => `child${index}`)
		await server.updateDocument(familiesCollection, family.id, { childIds })

		await expect(addTestChild(server, parent, { joinCode })).rejects.toMatchObject({
			code: "too-many-children",
			details: { limit: 12 },
		})
	})
})

describe("updateChild", () => {
	it("updates what the school reads", async () => {
		const { parent, child } = await createTestFamily(server)

		await server.callFunction(parent, "updateChild", { ...DETAILS, childId: child.id, allergens: ["milk"] })

		expect(await server.database.get(studentsCollection, child.id)).toMatchObject({
			name: "Leila Haddad",
			allergens: ["milk"],
		})
	})

	it("deletes the file of a removed photo", async () => {
		const { parent, child } = await createTestFamily(server)
		const photoUrl = await uploadTestPhoto(server, parent, "childPhoto")
		await server.updateDocument(childrenCollection, child.id, { photoUrl })

		await server.callFunction(parent, "updateChild", { ...DETAILS, childId: child.id })

		expect(await server.mediaStore.read(photoUrl)).toBeNull()
	})
})

describe("resendEnrollment", () => {
	it("sends a declined request again with the corrected grade", async () => {
		const { parent, child } = await createTestFamily(server, { child: { enrollmentStatus: "declined" } })

		await server.callFunction(parent, "resendEnrollment", { childId: child.id, grade: "5A" })

		expect(await server.database.get(enrollmentsCollection, child.id)).toMatchObject({
			status: "pending",
			grade: "5A",
		})
	})

	it("leaves a confirmed child's grade unchanged", async () => {
		const { parent, child } = await createTestFamily(server)

		await server.callFunction(parent, "resendEnrollment", { childId: child.id, grade: "5A" })

		expect(await server.database.get(childrenCollection, child.id)).toMatchObject({ grade: "4B" })
	})
})

describe("changeSchool", () => {
	it("notifies the new school once when the call is repeated", async () => {
		const [{ parent, child }, { school, joinCode }] = await Promise.all([
			createTestFamily(server),
			createJoinableSchool(server),
		])
		const admin = await createTestStaff(server, school, ["admin"])
		const input = { childId: child.id, joinCode, grade: "4B" }
		await server.callFunction(parent, "changeSchool", input)

		await server.callFunction(parent, "changeSchool", input)

		expect(await server.listNotifications(admin)).toHaveLength(1)
	})

	it("takes stars but no money to the new school", async () => {
		const { parent, child } = await createTestFamily(server, {
			child: { starBalance: 40, walletMinor: 700, savingsMinor: 300 },
		})
		const { school, joinCode } = await createJoinableSchool(server, { currency: "KWD" })

		await server.callFunction(parent, "changeSchool", { childId: child.id, joinCode, grade: "5A" })

		expect(await server.database.get(childrenCollection, child.id)).toMatchObject({
			schoolId: school.id,
			currency: "KWD",
			starBalance: 40,
			walletMinor: 0,
			savingsMinor: 0,
		})
	})
})

describe("removeChild", () => {
	it("returns the child's money to the parent wallet", async () => {
		const { family, school, parent, child } = await createTestFamily(server, {
			child: { walletMinor: 700, savingsMinor: 300 },
		})

		await server.callFunction(parent, "removeChild", { childId: child.id })

		expect(
			await server.database.get(parentWalletsCollection, getParentWalletId(family.id, school.id)),
		).toMatchObject({ balanceMinor: 1000 })
	})

	it("ends the family's access to the child's school", async () => {
		const { parent, guardian, child } = await createTestFamily(server)

		await server.callFunction(parent, "removeChild", { childId: child.id })

		expect(await server.database.get(usersCollection, guardian.id)).toMatchObject({ enrolledSchoolIds: [] })
	})

	it("deletes the Auth user of a child who has signed in", async () => {
		const { parent, child } = await createTestFamily(server)
		await server.auth.createUser({ uid: child.id })

		await server.callFunction(parent, "removeChild", { childId: child.id })

		await expect(server.auth.getUser(child.id)).rejects.toMatchObject({ code: "auth/user-not-found" })
	})
})
