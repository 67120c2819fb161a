import {
	familiesCollection,
	handoverCodesCollection,
	pickupGroupsCollection,
	pickupPositionsCollection,
} from "@najma/domain"
import { createTestFamily, createTestStaff } from "../../support/builders"
import { createActivePickup, submitWrongCodes } from "../../support/pickups"
import { createTestServer } from "../../support/server"

const server = createTestServer()

function getGroup(groupId: string) {
	return server.database.get(pickupGroupsCollection, groupId)
}

describe("confirmHandover", () => {
	it("records the officer who handed the group over", async () => {
		const { officer, handover, groupId } = await createActivePickup(server)

		await server.callFunction(officer, "confirmHandover", handover)

		expect(await getGroup(groupId)).toMatchObject({
			status: "handed_over",
			isActive: false,
			officerName: "Khalid Al Harbi",
		})
	})

	it("names the picker in the owner's notification", async () => {
		const { parent, officer, handover } = await createActivePickup(server, "guardian")

		await server.callFunction(officer, "confirmHandover", handover)

		const notification = (await server.listNotifications(parent)).find(
			({ kind }) => kind === "pickupHandedOver",
		)
		expect(notification).toMatchObject({
			title: { en: "Handed over: Layla" },
			body: { en: "Now with Karim Haddad" },
		})
	})

	it("deletes the position", async () => {
		const { officer, handover, groupId } = await createActivePickup(server)

		await server.callFunction(officer, "confirmHandover", handover)

		expect(await server.database.find(pickupPositionsCollection, groupId)).toBeNull()
	})

	it("notifies once when the officer retries", async () => {
		const { parent, officer, handover } = await createActivePickup(server)
		await server.callFunction(officer, "confirmHandover", handover)

		await server.callFunction(officer, "confirmHandover", handover)

		expect(await server.listNotifications(parent)).toHaveLength(1)
	})

	it("lets one of two officers succeed when both confirm at once", async () => {
		const { school, officer, handover } = await createActivePickup(server)
		const secondOfficer = await createTestStaff(server, school, ["dismissal"])

		const results = await Promise.allSettled(
			[officer, secondOfficer].map((caller) => server.callFunction(caller, "confirmHandover", handover)),
		)

		expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
			{ reason: { code: "pickup-handed-over" } },
		])
	})

	it("fails when a sibling was added during confirmation", async () => {
		const { parent, sibling, officer, handover, groupId } = await createActivePickup(server)
		await server.callFunction(parent, "addPickupSibling", { groupId, childId: sibling.id })

		await expect(server.callFunction(officer, "confirmHandover", handover)).rejects.toMatchObject({
			code: "pickup-changed",
		})
	})

	it("refuses a picker who no longer belongs to the family", async () => {
		const { family, officer, handover } = await createActivePickup(server, "guardian")
		await server.updateDocument(familiesCollection, family.id, { guardianIds: [] })

		await expect(server.callFunction(officer, "confirmHandover", handover)).rejects.toMatchObject({
			code: "pickup-closed",
		})
	})

	it("refuses a familyId that is not the group's", async () => {
		const { school, officer, handover } = await createActivePickup(server)
		const { family: otherFamily } = await createTestFamily(server, { school })

		await expect(
			server.callFunction(officer, "confirmHandover", { ...handover, familyId: otherFamily.id }),
		).rejects.toMatchObject({ code: "not-found" })
	})
})

describe("wrong handover codes", () => {
	it("counts down to a lock on the fifth", async () => {
		const fixture = await createActivePickup(server)

		expect(await submitWrongCodes(server, fixture, 5)).toMatchObject([
			{ code: "handover-code-wrong", details: { remainingAttemptCount: 4 } },
			{ code: "handover-code-wrong", details: { remainingAttemptCount: 3 } },
			{ code: "handover-code-wrong", details: { remainingAttemptCount: 2 } },
			{ code: "handover-code-wrong", details: { remainingAttemptCount: 1 } },
			{ code: "handover-code-locked" },
		])
	})

	it("refuses the right code once locked", async () => {
		const fixture = await createActivePickup(server)
		await submitWrongCodes(server, fixture, 5)

		await expect(
			server.callFunction(fixture.officer, "confirmHandover", fixture.handover),
		).rejects.toMatchObject({ code: "handover-code-locked" })
	})

	it("notifies the picker of the lock", async () => {
		const fixture = await createActivePickup(server)

		await submitWrongCodes(server, fixture, 5)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([{ kind: "pickupCodeLocked" }])
	})

	it("accepts the code that the picker renews after a lock", async () => {
		const fixture = await createActivePickup(server)
		const { parent, officer, handover, groupId } = fixture
		await submitWrongCodes(server, fixture, 5)
		await server.callFunction(parent, "renewHandoverCode", { groupId })
		const { handoverCode } = await server.database.get(handoverCodesCollection, groupId)

		await server.callFunction(officer, "confirmHandover", { ...handover, handoverCode })

		expect((await getGroup(groupId)).status).toBe("handed_over")
	})

	it("lets only the picker renew the code", async () => {
		const { parent, groupId } = await createActivePickup(server, "guardian")

		await expect(server.callFunction(parent, "renewHandoverCode", { groupId })).rejects.toMatchObject({
			code: "permission-denied",
		})
	})
})
