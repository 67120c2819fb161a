import { meetingLinksCollection, virtualClassesCollection } from "@najma/domain"
import { eventsLifecycle } from "../../../functions/src/events/lifecycle"
import { createTestChild, createTestFamily, createTestStaff } from "../../support/builders"
import { createClassFixture } from "../../support/events"
import { createTestServer, TEST_NOW } from "../../support/server"

const CLASS_START = "2027-03-10T13:00:00.000Z"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

describe("scheduleVirtualClass", () => {
	it.each(["parent", "guardian", "child"] as const)("notifies the %s", async (userKey) => {
		const fixture = await createClassFixture(server)

		expect(await server.listNotifications(fixture[userKey])).toMatchObject([
			{ title: { en: "New virtual class: Fractions" }, body: { en: "Wednesday, 10 March, 4:00 pm" } },
		])
	})

	it("keeps the link out of the class's document", async () => {
		const { classId } = await createClassFixture(server)

		expect(JSON.stringify(await server.database.get(virtualClassesCollection, classId))).not.toContain(
			"meet.example.com",
		)
	})

	it("refuses a link that is not HTTPS", async () => {
		await expect(
			createClassFixture(server, { meetingUrl: "http://meet.example.com/4b" }),
		).rejects.toMatchObject({ code: "invalid-input", details: { field: "meetingUrl" } })
	})
})

describe("updateVirtualClass", () => {
	it("notifies the grade of a new start", async () => {
		const { teacher, child, draft, classId } = await createClassFixture(server)

		await server.callFunction(teacher, "updateVirtualClass", { ...draft, classId, startTime: "16:30" })

		expect(await server.listNotificationKinds(child)).toEqual([
			"virtualClassRescheduled",
			"virtualClassScheduled",
		])
	})

	it("replaces the link of a class in progress", async () => {
		const { teacher, draft, classId } = await createClassFixture(server)
		server.clock.setTime("2027-03-10T13:05:00.000Z")

		await server.callFunction(teacher, "updateVirtualClass", {
			...draft,
			classId,
			meetingUrl: "https://meet.example.com/new",
		})

		expect((await server.database.get(meetingLinksCollection, classId)).meetingUrl).toBe(
			"https://meet.example.com/new",
		)
	})
})

describe("joinVirtualClass", () => {
	it.each(["parent", "child"] as const)(
		"releases the link to the %s 10 minutes before the start",
		async (userKey) => {
			const fixture = await createClassFixture(server)
			server.clock.setTime("2027-03-10T12:50:00.000Z")

			expect(
				await server.callFunction(fixture[userKey], "joinVirtualClass", {
					classId: fixture.classId,
					childId: fixture.child.id,
				}),
			).toEqual({ meetingUrl: "https://meet.example.com/4b" })
		},
	)

	it.each([
		["2027-03-10T12:49:59.999Z", "class-not-open"],
		["2027-03-10T14:00:00.000Z", "time-slot-closed"],
	])("answers at %s with %s", async (now, expectedCode) => {
		const { child, classId } = await createClassFixture(server)
		server.clock.setTime(now)

		await expect(
			server.callFunction(child, "joinVirtualClass", { classId, childId: child.id }),
		).rejects.toMatchObject({ code: expectedCode })
	})

	it.each([
		[{ grade: "5A" }, "not-found"],
		[{ enrollmentStatus: "pending" }, "enrollment-not-confirmed"],
	] as const)("answers a child with %j with %s", async (childFields, expectedCode) => {
		const { family, school, classId } = await createClassFixture(server)
		const otherChild = await createTestChild(server, { family, school }, childFields)
		server.clock.setTime(CLASS_START)

		await expect(
			server.callFunction(otherChild, "joinVirtualClass", { classId, childId: otherChild.id }),
		).rejects.toMatchObject({ code: expectedCode })
	})

	it("refuses a child who names a sibling in the grade", async () => {
		const { family, school, child, classId } = await createClassFixture(server)
		const sibling = await createTestChild(server, { family, school }, { grade: "5A" })
		server.clock.setTime(CLASS_START)

		await expect(
			server.callFunction(sibling, "joinVirtualClass", { classId, childId: child.id }),
		).rejects.toMatchObject({ code: "not-found" })
	})

	it("refuses the same grade of another school", async () => {
		const { classId } = await createClassFixture(server)
		const { child } = await createTestFamily(server)
		server.clock.setTime(CLASS_START)

		await expect(
			server.callFunction(child, "joinVirtualClass", { classId, childId: child.id }),
		).rejects.toMatchObject({ code: "not-found" })
	})

	it("refuses a cancelled class", async () => {
		const { teacher, child, classId } = await createClassFixture(server)
		await server.callFunction(teacher, "cancelVirtualClass", { classId })
		server.clock.setTime(CLASS_START)

		await expect(
			server.callFunction(child, "joinVirtualClass", { classId, childId: child.id }),
		).rejects.toMatchObject({ code: "time-slot-closed" })
	})
})

describe("membership changes", () => {
	it("cancels a removed teacher's classes", async () => {
		const { school, teacher, classId } = await createClassFixture(server)
		const admin = await createTestStaff(server, school, ["admin"])

		await server.callFunction(admin, "removeStaff", { userId: teacher.id })

		expect((await server.database.get(virtualClassesCollection, classId)).isCancelled).toBe(true)
	})

	it("removes a deleted teacher's name", async () => {
		const { teacher, classId } = await createClassFixture(server)

		await eventsLifecycle.onUserDelete?.(server, teacher)

		expect((await server.database.get(virtualClassesCollection, classId)).teacherName).toBeNull()
	})
})
