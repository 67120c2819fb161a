import { randomUUID } from "node:crypto"
import { addDays, type EventDraft, getLocalDate, type VirtualClassDraft } from "@najma/domain"
import { createTestChild, createTestFamily, createTestStaff } from "./builders"
import type { TestServer } from "./server"

export function getTomorrow(server: TestServer): string {
	return addDays(getLocalDate(server.clock.getNow(), "Asia/Riyadh"), 1)
}

/** Creates the test family with a second child, Omar, and an event at their school tomorrow at 16:00. */
export async function createEventFixture(server: TestServer, fields: Partial<EventDraft> = {}) {
	const fixture = await createTestFamily(server)
	const [sibling, admin] = await Promise.all([
		createTestChild(server, fixture, { name: "Omar Haddad", grade: "5A" }),
		createTestStaff(server, fixture.school, ["admin"]),
	])
	const draft: EventDraft = {
		title: "Science fair",
		illustration: "microscope",
		location: "Main hall",
		description: "",
		capacity: 10,
		date: getTomorrow(server),
		startTime: "16:00",
		endTime: "17:00",
		...fields,
	}
	const { eventId } = await server.callFunction(admin, "createEvent", { ...draft, requestId: randomUUID() })
	return { ...fixture, sibling, admin, draft, eventId }
}

/** Like `createEventFixture`, with Layla registered. */
export async function createRegistrationFixture(server: TestServer, fields: Partial<EventDraft> = {}) {
	const fixture = await createEventFixture(server, fields)
	await server.callFunction(fixture.parent, "registerForEvent", {
		eventId: fixture.eventId,
		childIds: [fixture.child.id],
	})
	return fixture
}

/** Creates the test family, and a virtual class for Layla's grade tomorrow at 16:00. */
export async function createClassFixture(server: TestServer, fields: Partial<VirtualClassDraft> = {}) {
	const fixture = await createTestFamily(server)
	const teacher = await createTestStaff(server, fixture.school, ["teacher"])
	const draft: VirtualClassDraft = {
		title: "Fractions",
		illustration: "abacus",
		grade: "4B",
		roomName: "Room 4B",
		meetingUrl: "https://meet.example.com/4b",
		date: getTomorrow(server),
		startTime: "16:00",
		endTime: "17:00",
		...fields,
	}
	const { classId } = await server.callFunction(teacher, "scheduleVirtualClass", {
		...draft,
		requestId: randomUUID(),
	})
	return { ...fixture, teacher, draft, classId }
}
