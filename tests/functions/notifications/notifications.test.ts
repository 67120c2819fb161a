import {
	announcementsCollection,
	devicesCollection,
	type StaffUser,
	usersCollection,
	WHOLE_SCHOOL,
} from "@najma/domain"
import { notifyAudience } from "../../../functions/src/notifications/notifyAudience"
import { sendPush } from "../../../functions/src/notifications/sendPush"
import { createTestChild, createTestFamily, createTestStaff } from "../../support/builders"
import { createTestNotification } from "../../support/notifications"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()

async function postAnnouncement(author: StaffUser, audience: string) {
	await server.callFunction(author, "postAnnouncement", {
		requestId: "trip",
		audience,
		title: "Museum trip",
		body: "Bring a hat.",
	})
	return server.database.get(announcementsCollection, `${author.id}_trip`)
}

describe("announcements", () => {
	it("notifies a parent of two students once", async () => {
		const fixture = await createTestFamily(server)
		await createTestChild(server, fixture, { name: "Omar Haddad", grade: "5A" })
		const announcement = await postAnnouncement(
			await createTestStaff(server, fixture.school, ["admin"]),
			WHOLE_SCHOOL,
		)

		await notifyAudience(server, announcement)

		expect(await server.listNotifications(fixture.parent)).toMatchObject([{ title: { en: "Museum trip" } }])
	})

	it("notifies once when the trigger is delivered twice", async () => {
		const { school, parent } = await createTestFamily(server)
		const announcement = await postAnnouncement(await createTestStaff(server, school, ["teacher"]), "4B")
		await notifyAudience(server, announcement)

		await notifyAudience(server, announcement)

		expect(await server.listNotifications(parent)).toHaveLength(1)
	})

	it("deletes the notifications that quote a deleted post", async () => {
		const { school, parent } = await createTestFamily(server)
		const teacher = await createTestStaff(server, school, ["teacher"])
		const announcement = await postAnnouncement(teacher, "4B")
		await notifyAudience(server, announcement)

		await server.callFunction(teacher, "deleteAnnouncement", { announcementId: announcement.id })

		expect(await server.listNotifications(parent)).toEqual([])
	})

	it("does not notify another grade's family", async () => {
		const { school, parent } = await createTestFamily(server, { child: { grade: "5A" } })
		const announcement = await postAnnouncement(await createTestStaff(server, school, ["teacher"]), "4B")

		await notifyAudience(server, announcement)

		expect(await server.listNotifications(parent)).toEqual([])
	})

	it.each([WHOLE_SCHOOL, "5A"])("refuses a 4B teacher's post to %s", async (audience) => {
		const { school } = await createTestFamily(server)
		const teacher = await createTestStaff(server, school, ["teacher"])

		await expect(postAnnouncement(teacher, audience)).rejects.toMatchObject({ code: "permission-denied" })
	})

	it("stores a repeated request once", async () => {
		const { school } = await createTestFamily(server)
		const teacher = await createTestStaff(server, school, ["teacher"])
		await postAnnouncement(teacher, "4B")

		await postAnnouncement(teacher, "4B")

		expect(await server.listWhere(announcementsCollection, "schoolId", school.id)).toHaveLength(1)
	})

	it("lets an administrator delete a teacher's post", async () => {
		const { school } = await createTestFamily(server)
		const { id } = await postAnnouncement(await createTestStaff(server, school, ["teacher"]), "4B")

		await server.callFunction(await createTestStaff(server, school, ["admin"]), "deleteAnnouncement", {
			announcementId: id,
		})

		expect(await server.database.find(announcementsCollection, id)).toBeNull()
	})

	it("keeps a notification read when the trigger is delivered again", async () => {
		const { school, parent } = await createTestFamily(server)
		const announcement = await postAnnouncement(await createTestStaff(server, school, ["teacher"]), "4B")
		await notifyAudience(server, announcement)
		await server.callFunction(parent, "markAllNotificationsRead", {})

		await notifyAudience(server, announcement)

		expect(await server.listNotifications(parent)).toMatchObject([{ readAt: TEST_NOW }])
	})

	it("notifies nobody when the trigger runs after the post is deleted", async () => {
		const { school, parent } = await createTestFamily(server)
		const teacher = await createTestStaff(server, school, ["teacher"])
		const announcement = await postAnnouncement(teacher, "4B")
		await server.callFunction(teacher, "deleteAnnouncement", { announcementId: announcement.id })

		await notifyAudience(server, announcement)

		expect(await server.listNotifications(parent)).toEqual([])
	})
})

describe("sendPush", () => {
	it("uses the recipient's language", async () => {
		const { parent } = await createTestFamily(server)
		await server.updateDocument(usersCollection, parent.id, { locale: "ar" })

		await sendPush(server, await createTestNotification(server, parent))

		expect(server.pushSender.sentPushes.at(-1)).toMatchObject({ userId: parent.id, title: "رحلة المتحف" })
	})

	it("leaves the notification in the feed when the sender fails", async () => {
		const { parent } = await createTestFamily(server)
		const notification = await createTestNotification(server, parent)
		const pushSender = { isAvailable: true, send: () => Promise.reject(new Error("simulated failure")) }

		await Promise.allSettled([sendPush({ ...server, pushSender }, notification)])

		expect(await server.listNotifications(parent)).toEqual([notification])
	})
})

describe("markAllNotificationsRead", () => {
	it("marks only the caller's notifications", async () => {
		const { parent, guardian } = await createTestFamily(server)
		await Promise.all([createTestNotification(server, parent), createTestNotification(server, guardian)])

		await server.callFunction(parent, "markAllNotificationsRead", {})

		expect(await Promise.all([parent, guardian].map(server.listNotifications))).toMatchObject([
			[{ readAt: TEST_NOW }],
			[{ readAt: null }],
		])
	})
})

describe("registerDevice", () => {
	it("moves a shared phone to the account that registered last", async () => {
		const { parent, child } = await createTestFamily(server)
		const device = { token: parent.id, platform: "ios" } as const
		await server.callFunction(parent, "registerDevice", device)

		await server.callFunction(child, "registerDevice", device)

		expect(await server.listWhere(devicesCollection, "token", device.token)).toMatchObject([
			{ userId: child.id },
		])
	})
})
