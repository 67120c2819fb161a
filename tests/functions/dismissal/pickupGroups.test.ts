import {
	type Collection,
	handoverCodesCollection,
	HOUR_MS,
	pickupGroupsCollection,
	pickupPositionsCollection,
	queryDismissalQueue,
	type StoredDocument,
} from "@najma/domain"
import { expirePickups } from "../../../functions/src/dismissal/expirePickups"
import { dismissalLifecycle } from "../../../functions/src/dismissal/lifecycle"
import { createTestChild, createTestFamily, createTestSchool } from "../../support/builders"
import { createActivePickup, createPickupFamily, startTestPickup } from "../../support/pickups"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

function getGroup(groupId: string) {
	return server.database.get(pickupGroupsCollection, groupId)
}

describe("startPickup", () => {
	it("starts one group for the chosen children", async () => {
		const { parent, child, sibling } = await createPickupFamily(server)

		const { groupId } = await startTestPickup(server, parent, [child, sibling])

		expect(await getGroup(groupId)).toMatchObject({
			status: "started",
			picker: { name: "Sara Haddad" },
			children: [{ name: "Layla Haddad" }, { name: "Omar Haddad" }],
		})
	})

	it("notifies the family's other adult", async () => {
		const { parent } = await createActivePickup(server, "guardian")

		expect(await server.listNotifications(parent)).toMatchObject([
			{ title: { en: "Karim Haddad is on the way to school" }, body: { en: "Collecting Layla" } },
		])
	})

	it("returns the same group for a retried request", async () => {
		const { parent, child, school } = await createTestFamily(server)
		const input = { requestId: "retried", schoolId: school.id, childIds: [child.id] }
		const firstResult = await server.callFunction(parent, "startPickup", input)

		expect(await server.callFunction(parent, "startPickup", input)).toEqual(firstResult)
	})

	it("lets one of two adults succeed when both start for a child at once", async () => {
		const { parent, guardian, child } = await createTestFamily(server)

		const results = await Promise.allSettled([
			startTestPickup(server, parent, [child]),
			startTestPickup(server, guardian, [child]),
		])

		expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
			{ reason: { code: "pickup-already-started" } },
		])
	})

	it("refuses a child whom the school has not confirmed", async () => {
		const { parent, child } = await createTestFamily(server, { child: { enrollmentStatus: "pending" } })

		await expect(startTestPickup(server, parent, [child])).rejects.toMatchObject({
			code: "enrollment-not-confirmed",
		})
	})

	it("refuses children of two schools", async () => {
		const { parent, family, child } = await createTestFamily(server)
		const sibling = await createTestChild(server, { family, school: await createTestSchool(server) })

		await expect(startTestPickup(server, parent, [child, sibling])).rejects.toMatchObject({
			code: "pickup-other-school",
		})
	})
})

describe("addPickupSibling", () => {
	it.each(["started", "nearby", "arrived"] as const)("keeps the status %s", async (status) => {
		const { parent, child, sibling, groupId } = await createActivePickup(server)
		await server.updateDocument(pickupGroupsCollection, groupId, { status })

		await server.callFunction(parent, "addPickupSibling", { groupId, childId: sibling.id })

		expect(await getGroup(groupId)).toMatchObject({ status, childIds: [child.id, sibling.id] })
	})

	it("refuses a sibling who is in another group", async () => {
		const { parent, guardian, sibling, groupId } = await createActivePickup(server)
		await startTestPickup(server, guardian, [sibling])

		await expect(
			server.callFunction(parent, "addPickupSibling", { groupId, childId: sibling.id }),
		).rejects.toMatchObject({ code: "pickup-already-started" })
	})

	it("refuses a sibling whom the school has not confirmed", async () => {
		const { parent, family, school, groupId } = await createActivePickup(server)
		const pendingSibling = await createTestChild(server, { family, school }, { enrollmentStatus: "pending" })

		await expect(
			server.callFunction(parent, "addPickupSibling", { groupId, childId: pendingSibling.id }),
		).rejects.toMatchObject({ code: "enrollment-not-confirmed" })
	})
})

describe("advancePickup", () => {
	it("stays arrived when position noise reports nearby", async () => {
		const { parent, groupId } = await createActivePickup(server)
		await server.callFunction(parent, "advancePickup", { groupId, status: "arrived" })

		await server.callFunction(parent, "advancePickup", { groupId, status: "nearby" })

		expect((await getGroup(groupId)).status).toBe("arrived")
	})

	it("refuses an adult who is not the picker", async () => {
		const { parent, groupId } = await createActivePickup(server, "guardian")

		await expect(
			server.callFunction(parent, "advancePickup", { groupId, status: "arrived" }),
		).rejects.toMatchObject({ code: "permission-denied" })
	})

	it("orders the queue by status, then by arrival", async () => {
		const { parent, family, school } = await createTestFamily(server)
		const statusesByName = { Dana: null, Jana: "nearby", Rana: "arrived", Lana: "arrived" } as const
		for (const [name, status] of Object.entries(statusesByName)) {
			const { groupId } = await startTestPickup(server, parent, [
				await createTestChild(server, { family, school }, { name }),
			])
			if (status) await server.callFunction(parent, "advancePickup", { groupId, status })
			server.clock.advanceTime(1000)
		}

		const queue = await server.database.list(queryDismissalQueue(school.id))

		expect(queue.map(({ children }) => children[0]?.name)).toEqual(["Rana", "Lana", "Jana", "Dana"])
	})
})

describe("cancelPickup", () => {
	it("lets the owner cancel a guardian's group", async () => {
		const { parent, groupId } = await createActivePickup(server, "guardian")

		await server.callFunction(parent, "cancelPickup", { groupId })

		expect(await getGroup(groupId)).toMatchObject({ status: "cancelled", cancelReason: "family" })
	})

	it("deletes the position", async () => {
		const { parent, groupId } = await createActivePickup(server)

		await server.callFunction(parent, "cancelPickup", { groupId })

		expect(await server.database.find(pickupPositionsCollection, groupId)).toBeNull()
	})

	it("refuses a guardian who is not the picker", async () => {
		const { guardian, groupId } = await createActivePickup(server)

		await expect(server.callFunction(guardian, "cancelPickup", { groupId })).rejects.toMatchObject({
			code: "permission-denied",
		})
	})

	it("refuses a group that is handed over", async () => {
		const { parent, officer, handover, groupId } = await createActivePickup(server)
		await server.callFunction(officer, "confirmHandover", handover)

		await expect(server.callFunction(parent, "cancelPickup", { groupId })).rejects.toMatchObject({
			code: "pickup-handed-over",
		})
	})
})

describe("expiry", () => {
	async function createAgedPickup(ageMs: number) {
		const fixture = await createActivePickup(server)
		server.clock.advanceTime(ageMs)
		return fixture
	}

	it.each([
		[3 * HOUR_MS - 1, "started"],
		[3 * HOUR_MS, "cancelled"],
	])("leaves a group of age %i ms %s", async (ageMs, expectedStatus) => {
		const { groupId } = await createAgedPickup(ageMs)

		await expirePickups(server)

		expect((await getGroup(groupId)).status).toBe(expectedStatus)
	})

	it("refuses the handover of an expired group before the job runs", async () => {
		const { officer, handover } = await createAgedPickup(3 * HOUR_MS)

		await expect(server.callFunction(officer, "confirmHandover", handover)).rejects.toMatchObject({
			code: "pickup-closed",
		})
	})

	it("closes an expired group when a new one starts for its child", async () => {
		const { parent, child, groupId } = await createAgedPickup(3 * HOUR_MS)

		await startTestPickup(server, parent, [child])

		expect(await getGroup(groupId)).toMatchObject({ status: "cancelled", cancelReason: "expired" })
	})
})

describe("membership changes", () => {
	it("cancels a removed guardian's group", async () => {
		const { parent, guardian, groupId } = await createActivePickup(server, "guardian")

		await server.callFunction(parent, "removeGuardian", { guardianId: guardian.id })

		expect(await getGroup(groupId)).toMatchObject({ status: "cancelled", cancelReason: "pickerRemoved" })
	})

	it("keeps the group for the sibling of a child who leaves the school", async () => {
		const { parent, child, sibling } = await createPickupFamily(server)
		const { groupId } = await startTestPickup(server, parent, [child, sibling])

		await server.database.runTransaction((transaction) =>
			dismissalLifecycle.onChildLeaveSchool?.(transaction, child),
		)

		expect(await getGroup(groupId)).toMatchObject({ status: "started", children: [{ name: "Omar Haddad" }] })
	})

	it("keeps a former guardian's role after they edit their profile", async () => {
		const { guardian, groupId } = await createActivePickup(server, "guardian")

		await dismissalLifecycle.onUserUpdate?.(server, { ...guardian, role: "parent", name: "Kareem" })

		expect(await getGroup(groupId)).toMatchObject({ isPickerOwner: false, picker: { name: "Kareem" } })
	})

	it("shows officers a child's new photo", async () => {
		const { child, groupId } = await createActivePickup(server)

		await dismissalLifecycle.onChildUpdate?.(server, { ...child, photoUrl: "new-photo" })

		expect((await getGroup(groupId)).children).toMatchObject([{ photoUrl: "new-photo" }])
	})

	it.each<Collection<StoredDocument>>([
		pickupGroupsCollection,
		handoverCodesCollection,
		pickupPositionsCollection,
	])("empties $name of a deleted child's own group", async (collection) => {
		const { child, groupId } = await createActivePickup(server)

		await dismissalLifecycle.onChildDelete?.(server, child)

		expect(await server.database.find(collection, groupId)).toBeNull()
	})

	it.each([
		["guardian", { picker: null }],
		["officer", { officerName: null }],
	] as const)("anonymises a deleted %s in the history", async (userKey, expectedFields) => {
		const fixture = await createActivePickup(server, "guardian")
		await server.callFunction(fixture.officer, "confirmHandover", fixture.handover)

		await dismissalLifecycle.onUserDelete?.(server, fixture[userKey])

		expect(await getGroup(fixture.groupId)).toMatchObject(expectedFields)
	})
})
