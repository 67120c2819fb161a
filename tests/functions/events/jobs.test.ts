import { randomUUID } from "node:crypto"
import {
	eventNotificationJobsCollection,
	eventRegistrationsCollection,
	getChildScope,
	queryPastEvents,
	queryUpcomingClasses,
	WRITE_PAGE_SIZE,
} from "@najma/domain"
import { Transaction } from "../../../functions/src/core/transaction"
import { archiveEndedSlots } from "../../../functions/src/events/archiveEndedSlots"
import { retryEventNotifications } from "../../../functions/src/events/notificationJobs"
import { sendSlotReminders } from "../../../functions/src/events/sendSlotReminders"
import { createTestFamily } from "../../support/builders"
import { createClassFixture, createRegistrationFixture } from "../../support/events"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))

/** Runs `sendNotifications` while every transaction that notifies `recipient` fails. */
async function interruptAtRecipient(recipient: { id: string }, sendNotifications: () => Promise<void>) {
	const setDocument = Transaction.prototype.set
	const setSpy = jest.spyOn(Transaction.prototype, "set").mockImplementation(function (
		this: Transaction,
		collection,
		document,
	) {
		if ("userId" in document && document.userId === recipient.id) throw new Error("simulated failure")
		setDocument.call(this, collection, document)
	})
	jest.spyOn(console, "error").mockImplementation(() => {})

	await Promise.allSettled([sendNotifications()])
	const resultTypes = setSpy.mock.results.map(({ type }) => type)
	jest.restoreAllMocks()
	expect(resultTypes).toContain("throw")
}

describe("sendSlotReminders", () => {
	it("reminds the grade once when a class opens", async () => {
		const { child } = await createClassFixture(server)
		server.clock.setTime("2027-03-10T12:50:00.000Z")
		await sendSlotReminders(server)

		await sendSlotReminders(server)

		expect(await server.listNotificationKinds(child)).toEqual([
			"virtualClassReminder",
			"virtualClassScheduled",
		])
	})

	it("sends no reminder for a cancelled class", async () => {
		const { teacher, child, classId } = await createClassFixture(server)
		await server.callFunction(teacher, "cancelVirtualClass", { classId })
		server.clock.setTime("2027-03-10T12:50:00.000Z")

		await sendSlotReminders(server)

		expect(await server.listNotificationKinds(child)).toEqual([
			"virtualClassCancelled",
			"virtualClassScheduled",
		])
	})

	it("reminds a registered family a day before an event", async () => {
		const { parent } = await createRegistrationFixture(server)
		server.clock.setTime("2027-03-09T13:00:00.000Z")

		await sendSlotReminders(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCreated", "eventReminder"])
	})

	it("sends a class reminder that the previous run failed to send", async () => {
		const { child } = await createClassFixture(server)
		server.clock.setTime("2027-03-10T12:50:00.000Z")
		await interruptAtRecipient(child, () => sendSlotReminders(server))

		await sendSlotReminders(server)

		expect(await server.listNotificationKinds(child)).toContain("virtualClassReminder")
	})
})

describe("retryEventNotifications", () => {
	/** Cancels an event. The call notifies a first page of registrants, then fails on the page of Layla's family. */
	async function createInterruptedCancellation() {
		const fixture = await createRegistrationFixture(server)
		const { school, admin, parent, eventId } = fixture
		const firstFamily = await createTestFamily(server, { school })
		const [registration] = await server.listWhere(eventRegistrationsCollection, "eventId", eventId)
		await server.setDocuments(
			eventRegistrationsCollection,
			Array.from({ length: WRITE_PAGE_SIZE }, () => ({
				...registration!,
				...getChildScope(firstFamily.child),
				id: randomUUID(),
				name: "Adam",
			})),
		)
		await interruptAtRecipient(parent, () => server.callFunction(admin, "cancelEvent", { eventId }))
		return { ...fixture, notifiedParent: firstFamily.parent }
	}

	it("sends a cancellation to the remaining registrants", async () => {
		const { parent } = await createInterruptedCancellation()

		await retryEventNotifications(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCancelled", "eventCreated"])
	})

	it("keeps a notification read that the interrupted call sent", async () => {
		const { notifiedParent } = await createInterruptedCancellation()
		await server.callFunction(notifiedParent, "markAllNotificationsRead", {})

		await retryEventNotifications(server)

		expect(await server.listNotifications(notifiedParent)).toMatchObject([
			{ kind: "eventCancelled", readAt: TEST_NOW },
		])
	})

	it("deletes a finished job", async () => {
		const { eventId } = await createInterruptedCancellation()

		await retryEventNotifications(server)

		expect(await server.listWhere(eventNotificationJobsCollection, "eventId", eventId)).toEqual([])
	})

	async function createInterruptedChange() {
		const fixture = await createRegistrationFixture(server)
		const { admin, parent, draft, eventId } = fixture
		await interruptAtRecipient(parent, () =>
			server.callFunction(admin, "updateEvent", { ...draft, eventId, location: "Gym" }),
		)
		return fixture
	}

	it("sends an interrupted change", async () => {
		const { parent } = await createInterruptedChange()

		await retryEventNotifications(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["eventChanged", "eventCreated"])
	})

	it("discards an interrupted change once the event is cancelled", async () => {
		const { admin, parent, eventId } = await createInterruptedChange()
		await server.callFunction(admin, "cancelEvent", { eventId })

		await retryEventNotifications(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCancelled", "eventCreated"])
	})

	it("sends an interrupted reminder", async () => {
		const { parent } = await createRegistrationFixture(server)
		server.clock.setTime("2027-03-09T13:00:00.000Z")
		await interruptAtRecipient(parent, () => sendSlotReminders(server))

		await retryEventNotifications(server)

		expect(await server.listNotificationKinds(parent)).toEqual(["eventCreated", "eventReminder"])
	})
})

describe("archiveEndedSlots", () => {
	it("removes an ended class from the upcoming list", async () => {
		const { school } = await createClassFixture(server)
		server.clock.setTime("2027-03-10T14:00:00.000Z")

		await archiveEndedSlots(server)

		expect(await server.database.list(queryUpcomingClasses(school.id, "4B"))).toEqual([])
	})

	it("moves an ended event to the past list", async () => {
		const { school } = await createRegistrationFixture(server)
		server.clock.setTime("2027-03-10T14:00:00.000Z")

		await archiveEndedSlots(server)

		expect(await server.database.list(queryPastEvents(school.id))).toMatchObject([{ title: "Science fair" }])
	})
})
