import { DAY_MS, familiesCollection, queryFamilyInvitations, usersCollection } from "@najma/domain"
import { getIdentity } from "../../../dev/emulators/localServer"
import { runOperation } from "../../../functions/src/runOperation"
import { createEmptyTestFamily, createTestFamily } from "../../support/builders"
import { inviteTestGuardian } from "../../support/familyBuilders"
import { createTestServer, TEST_NOW } from "../../support/server"
import { createFamilyWithOpenPayout } from "../../support/wallet"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

async function createOpenInvitation() {
	const [fixture, { parent: invitee }] = await Promise.all([
		createTestFamily(server),
		createEmptyTestFamily(server),
	])
	const invitation = await inviteTestGuardian(server, fixture.parent, invitee.email)
	return { ...fixture, invitee, invitation }
}

function acceptInvitation(user: { id: string }, { code }: { code: string }) {
	return server.callFunction(user, "acceptInvitation", { code })
}

describe("inviteGuardian", () => {
	it("returns the same code for a retried request", async () => {
		const { parent } = await createEmptyTestFamily(server)
		const input = { requestId: "request", email: "nadia@example.com" }
		const invitation = await server.callFunction(parent, "inviteGuardian", input)

		expect(await server.callFunction(parent, "inviteGuardian", input)).toEqual(invitation)
	})

	it("replaces an earlier invitation to the same email", async () => {
		const { family, parent } = await createEmptyTestFamily(server)
		await inviteTestGuardian(server, parent, "nadia@example.com")

		const invitation = await inviteTestGuardian(server, parent, " Nadia@Example.com ")

		expect(await server.database.list(queryFamilyInvitations(family.id))).toEqual([invitation])
	})

	it.each(["parent", "guardian"] as const)("refuses the email of the family's %s", async (member) => {
		const fixture = await createTestFamily(server)

		await expect(inviteTestGuardian(server, fixture.parent, fixture[member].email)).rejects.toMatchObject({
			code: "already-in-family",
		})
	})

	it("refuses a ninth guardian or invitation", async () => {
		const { parent } = await createEmptyTestFamily(server, ["Karim Haddad"])
		for (let index = 0; index < 7; index += 1)
			await inviteTestGuardian(server, parent, `aunt${index}@example.com`)

		await expect(inviteTestGuardian(server, parent, "nadia@example.com")).rejects.toMatchObject({
			code: "too-many-guardians",
		})
	})
})

describe("acceptInvitation", () => {
	it("makes the invitee a guardian with the family's schools", async () => {
		const { family, school, invitee, invitation } = await createOpenInvitation()

		await acceptInvitation(invitee, invitation)

		expect(await server.database.get(usersCollection, invitee.id)).toMatchObject({
			role: "guardian",
			familyId: family.id,
			enrolledSchoolIds: [school.id],
		})
	})

	it("notifies the owner", async () => {
		const { parent, invitee, invitation } = await createOpenInvitation()

		await acceptInvitation(invitee, invitation)

		expect(await server.listNotifications(parent)).toMatchObject([{ kind: "guardianJoined" }])
	})

	it("cancels the invitations that the invitee sent", async () => {
		const { invitee, invitation } = await createOpenInvitation()
		await inviteTestGuardian(server, invitee, "nadia@example.com")

		await acceptInvitation(invitee, invitation)

		expect(await server.database.list(queryFamilyInvitations(invitee.familyId))).toEqual([])
	})

	it("refuses an account with another email", async () => {
		const [{ invitation }, otherFamily] = await Promise.all([
			createOpenInvitation(),
			createEmptyTestFamily(server),
		])

		await expect(acceptInvitation(otherFamily.parent, invitation)).rejects.toMatchObject({
			code: "invitation-invalid",
		})
	})

	it("refuses a code that was already used", async () => {
		const { invitee, invitation } = await createOpenInvitation()
		await acceptInvitation(invitee, invitation)
		await server.callFunction(invitee, "leaveFamily", {})

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ code: "invitation-invalid" })
	})

	it("refuses a code after 7 days", async () => {
		const { invitee, invitation } = await createOpenInvitation()
		server.clock.advanceTime(7 * DAY_MS)

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ code: "invitation-invalid" })
	})

	it("refuses a cancelled code", async () => {
		const { parent, invitee, invitation } = await createOpenInvitation()
		await server.callFunction(parent, "cancelInvitation", { invitationId: invitation.id })

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ code: "invitation-invalid" })
	})

	it("refuses a parent who has children", async () => {
		const [{ parent }, { parent: invitee }] = await Promise.all([
			createEmptyTestFamily(server),
			createTestFamily(server),
		])
		const invitation = await inviteTestGuardian(server, parent, invitee.email)

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ code: "family-not-empty" })
	})

	it("refuses a parent whose wallet still holds money", async () => {
		const { parent } = await createEmptyTestFamily(server)
		const {
			parent: invitee,
			guardian,
			child,
		} = await createTestFamily(server, { child: { walletMinor: 700 } })
		await server.callFunction(guardian, "leaveFamily", {})
		await server.callFunction(invitee, "removeChild", { childId: child.id })
		const invitation = await inviteTestGuardian(server, parent, invitee.email)

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ code: "family-has-balance" })
	})

	it("refuses a parent whose payout is not collected", async () => {
		const { parent } = await createEmptyTestFamily(server)
		const { parent: invitee } = await createFamilyWithOpenPayout(server)
		const invitation = await inviteTestGuardian(server, parent, invitee.email)

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({
			code: "payout-not-collected",
		})
	})

	it("rate-limits an account after ten wrong codes", async () => {
		const { invitee, invitation } = await createOpenInvitation()
		for (let index = 0; index < 10; index += 1)
			await acceptInvitation(invitee, { code: "00000000" }).catch(() => null)

		await expect(acceptInvitation(invitee, invitation)).rejects.toMatchObject({ code: "too-many-attempts" })
	})
})

describe("removeGuardian", () => {
	it("makes the guardian the owner of an empty family", async () => {
		const { parent, guardian } = await createTestFamily(server)

		await server.callFunction(parent, "removeGuardian", { guardianId: guardian.id })

		const { familyId } = await server.database.get(usersCollection, guardian.id)
		expect(await server.database.get(familiesCollection, familyId!)).toMatchObject({
			ownerId: guardian.id,
			childIds: [],
		})
	})

	it("refuses the guardian's old token on its next request", async () => {
		const { parent, guardian } = await createTestFamily(server)

		await server.callFunction(parent, "removeGuardian", { guardianId: guardian.id })

		await expect(runOperation(server, getIdentity(guardian), "leaveFamily", {})).rejects.toMatchObject({
			code: "permission-denied",
		})
	})

	it("refuses a guardian who removes the owner", async () => {
		const { parent, guardian } = await createTestFamily(server)

		await expect(
			server.callFunction(guardian, "removeGuardian", { guardianId: parent.id }),
		).rejects.toMatchObject({ code: "permission-denied" })
	})
})

describe("leaveFamily", () => {
	it("takes the guardian out of the family", async () => {
		const { family, guardian } = await createTestFamily(server)

		await server.callFunction(guardian, "leaveFamily", {})

		expect(await server.database.get(familiesCollection, family.id)).toMatchObject({ guardianIds: [] })
	})

	it("notifies the owner", async () => {
		const { parent, guardian } = await createTestFamily(server)

		await server.callFunction(guardian, "leaveFamily", {})

		expect(await server.listNotifications(parent)).toMatchObject([
			{ title: { en: "Karim left your family" } },
		])
	})
})
