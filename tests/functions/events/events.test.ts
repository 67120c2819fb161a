import { eventRegistrationsCollection, eventsCollection } from "@najma/domain"
import { eventsLifecycle } from "../../../functions/src/events/lifecycle"
import { createTestChild, createTestFamily } from "../../support/builders"
import { createEventFixture, createRegistrationFixture } from "../../support/events"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

function getEvent(eventId: string) {
	return server.database.get(eventsCollection, eventId)
}

function listRegistrations(eventId: string) {
	return server.listWhere(eventRegistrationsCollection, "eventId", eventId)
}

describe("createEvent", () => {
	it("reads the times on the school's clock", async () => {
		const { eventId } = await createEventFixture(server)

		expect(await getEvent(eventId)).toMatchObject({
			startsAt: "2027-03-10T13:00:00.000Z",
			endsAt: "2027-03-10T14:00:00.000Z",
		})
	})

	it("notifies a parent of two children once", async () => {
		const { parent } = await createEventFixture(server)

		expect(await server.listNotifications(parent)).toMatchObject([
			{ title: { en: "New event: Science fair" }, body: { en: "Wednesday, 10 March, 4:00 pm · Main hall" } },
		])
	})

	it("notifies once for a retried request", async () => {
		const { school, admin, draft } = await createEventFixture(server)
		const { parent } = await createTestFamily(server, { school })
		await server.callFunction(admin, "createEvent", { ...draft, requestId: "retried" })

		await server.callFunction(admin, "createEvent", { ...draft, requestId: "retried" })

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCreated"])
	})

	it("refuses a start in the past", async () => {
		await expect(
			createEventFixture(server, { date: "2027-03-09", startTime: "09:59" }),
		).rejects.toMatchObject({ code: "start-in-past" })
	})

	it.each([0, 1001, 2.5])("refuses a capacity of %d", async (capacity) => {
		await expect(createEventFixture(server, { capacity })).rejects.toMatchObject({
			code: "invalid-input",
			details: { field: "capacity" },
		})
	})
})

describe("updateEvent", () => {
	it("notifies a registered child of a new location", async () => {
		const { admin, child, draft, eventId } = await createRegistrationFixture(server)

		await server.callFunction(admin, "updateEvent", { ...draft, eventId, location: "Gym" })

		expect(await server.listNotificationKinds(child)).toEqual(["eventChanged", "eventRegistered"])
	})

	it("keeps the registered count", async () => {
		const { admin, draft, eventId } = await createRegistrationFixture(server)

		await server.callFunction(admin, "updateEvent", { ...draft, eventId, capacity: 20 })

		expect(await getEvent(eventId)).toMatchObject({ capacity: 20, registeredCount: 1 })
	})

	it("refuses a capacity below the registered count", async () => {
		const { admin, parent, sibling, draft, eventId } = await createRegistrationFixture(server)
		await server.callFunction(parent, "registerForEvent", { eventId, childIds: [sibling.id] })

		await expect(
			server.callFunction(admin, "updateEvent", { ...draft, eventId, capacity: 1 }),
		).rejects.toMatchObject({ code: "capacity-below-registered" })
	})
})

describe("cancelEvent", () => {
	it("notifies a registered family", async () => {
		const { admin, parent, eventId } = await createRegistrationFixture(server)

		await server.callFunction(admin, "cancelEvent", { eventId })

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCancelled", "eventCreated"])
	})

	it("notifies once when the call is repeated", async () => {
		const { admin, parent, eventId } = await createRegistrationFixture(server)
		await server.callFunction(admin, "cancelEvent", { eventId })

		await server.callFunction(admin, "cancelEvent", { eventId })

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCancelled", "eventCreated"])
	})

	it("closes registration", async () => {
		const { admin, parent, child, eventId } = await createEventFixture(server)
		await server.callFunction(admin, "cancelEvent", { eventId })

		await expect(
			server.callFunction(parent, "registerForEvent", { eventId, childIds: [child.id] }),
		).rejects.toMatchObject({ code: "registration-closed" })
	})
})

describe("registerForEvent", () => {
	it("lets a guardian take a seat for each of two children", async () => {
		const { guardian, child, sibling, eventId } = await createEventFixture(server)

		await server.callFunction(guardian, "registerForEvent", { eventId, childIds: [child.id, sibling.id] })

		expect((await getEvent(eventId)).registeredCount).toBe(2)
	})

	it("takes no second seat for a retry", async () => {
		const { parent, child, eventId } = await createRegistrationFixture(server, { capacity: 1 })

		await server.callFunction(parent, "registerForEvent", { eventId, childIds: [child.id] })

		expect((await getEvent(eventId)).registeredCount).toBe(1)
	})

	it("gives three seats to exactly three of ten concurrent registrations", async () => {
		const { school, eventId } = await createEventFixture(server, { capacity: 3 })
		const families = await Promise.all(Array.from({ length: 10 }, () => createTestFamily(server, { school })))

		const results = await Promise.allSettled(
			families.map(({ parent, child }) =>
				server.callFunction(parent, "registerForEvent", { eventId, childIds: [child.id] }),
			),
		)

		expect(results.flatMap((result) => (result.status === "rejected" ? [result.reason.code] : []))).toEqual(
			Array(7).fill("event-full"),
		)
		expect(await listRegistrations(eventId)).toHaveLength(3)
	})

	it("refuses two children for one seat", async () => {
		const { parent, child, sibling, eventId } = await createEventFixture(server, { capacity: 1 })

		await expect(
			server.callFunction(parent, "registerForEvent", { eventId, childIds: [child.id, sibling.id] }),
		).rejects.toMatchObject({ code: "insufficient-seats", details: { freeSeatCount: 1 } })
	})

	it("refuses a child whom the school has not confirmed", async () => {
		const { parent, family, school, eventId } = await createEventFixture(server)
		const pendingChild = await createTestChild(server, { family, school }, { enrollmentStatus: "pending" })

		await expect(
			server.callFunction(parent, "registerForEvent", { eventId, childIds: [pendingChild.id] }),
		).rejects.toMatchObject({ code: "enrollment-not-confirmed" })
	})

	it("refuses a child of another school", async () => {
		const { eventId } = await createEventFixture(server)
		const { parent, child } = await createTestFamily(server)

		await expect(
			server.callFunction(parent, "registerForEvent", { eventId, childIds: [child.id] }),
		).rejects.toMatchObject({ code: "not-found" })
	})

	it("refuses a registration once the event has started", async () => {
		const { parent, child, eventId } = await createEventFixture(server)
		server.clock.setTime("2027-03-10T13:00:00.000Z")

		await expect(
			server.callFunction(parent, "registerForEvent", { eventId, childIds: [child.id] }),
		).rejects.toMatchObject({ code: "registration-closed" })
	})

	it.each(["child", "sibling"] as const)(
		"does not tell another family whether the %s is registered",
		async (childKey) => {
			const fixture = await createRegistrationFixture(server)
			const { parent: otherParent } = await createTestFamily(server, { school: fixture.school })

			await expect(
				server.callFunction(otherParent, "registerForEvent", {
					eventId: fixture.eventId,
					childIds: [fixture[childKey].id],
				}),
			).rejects.toMatchObject({ code: "not-found" })
		},
	)
})

describe("cancelEventRegistration", () => {
	it("frees the seat once, however often it is called", async () => {
		const { parent, child, eventId } = await createRegistrationFixture(server)
		await server.callFunction(parent, "cancelEventRegistration", { eventId, childId: child.id })

		await server.callFunction(parent, "cancelEventRegistration", { eventId, childId: child.id })

		expect((await getEvent(eventId)).registeredCount).toBe(0)
	})
})

describe("membership changes", () => {
	it("frees the seat of a child who leaves the school", async () => {
		const { child, eventId } = await createRegistrationFixture(server)

		await server.database.runTransaction((transaction) =>
			eventsLifecycle.onChildLeaveSchool?.(transaction, child),
		)

		expect((await getEvent(eventId)).registeredCount).toBe(0)
	})

	it("lists a renamed child under the new name", async () => {
		const { child, eventId } = await createRegistrationFixture(server)

		await eventsLifecycle.onChildUpdate?.(server, { ...child, name: "Leila Haddad" })

		expect(await listRegistrations(eventId)).toMatchObject([{ name: "Leila Haddad" }])
	})

	it("deletes a deleted child's registrations", async () => {
		const { child, eventId } = await createRegistrationFixture(server)

		await eventsLifecycle.onChildDelete?.(server, child)

		expect(await listRegistrations(eventId)).toEqual([])
	})
})
