import {
	MINUTE_MS,
	pickupGroupsCollection,
	queryMemberRemovals,
	virtualClassesCollection,
} from "@najma/domain"
import { retryMemberRemovals } from "../../../functions/src/auth/memberRemovals"
import { chatLifecycle } from "../../../functions/src/chat/lifecycle"
import { createTestFamily, createTestStaff, type TestFamily } from "../../support/builders"
import { createClassFixture } from "../../support/events"
import { inviteTestGuardian } from "../../support/familyBuilders"
import { createTestNotification } from "../../support/notifications"
import { startTestPickup } from "../../support/pickups"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()

beforeEach(() => server.clock.setTime(TEST_NOW))
afterEach(() => jest.restoreAllMocks())

/** Creates the test family, whose guardian received a notification a minute ago. */
async function createNotifiedFamily() {
	const fixture = await createTestFamily(server)
	await createTestNotification(server, fixture.guardian)
	server.clock.advanceTime(MINUTE_MS)
	return fixture
}

function removeGuardian({ parent, guardian }: TestFamily) {
	return server.callFunction(parent, "removeGuardian", { guardianId: guardian.id })
}

/** Runs `removeMember` with a failure in the first cleanup hook. */
async function interruptCleanup(removeMember: () => Promise<void>) {
	jest.spyOn(chatLifecycle, "onMemberRemove").mockRejectedValueOnce(new Error("simulated failure"))
	await expect(removeMember()).rejects.toThrow("simulated failure")
}

describe("removing a member", () => {
	it("leaves only the notice of the removal in their feed", async () => {
		const fixture = await createNotifiedFamily()

		await removeGuardian(fixture)

		expect(await server.listNotificationKinds(fixture.guardian)).toEqual(["guardianRemoved"])
	})

	it("leaves no record to retry", async () => {
		const fixture = await createTestFamily(server)

		await removeGuardian(fixture)

		expect(await server.database.list(queryMemberRemovals())).toEqual([])
	})
})

describe("retryMemberRemovals", () => {
	it("cancels the classes of a teacher whose cleanup failed", async () => {
		const { school, teacher, classId } = await createClassFixture(server)
		const admin = await createTestStaff(server, school, ["admin"])
		await interruptCleanup(() => server.callFunction(admin, "removeStaff", { userId: teacher.id }))

		await retryMemberRemovals(server)

		expect((await server.database.get(virtualClassesCollection, classId)).isCancelled).toBe(true)
	})

	it("deletes only the notifications from before the removal", async () => {
		const fixture = await createNotifiedFamily()
		await interruptCleanup(() => removeGuardian(fixture))
		server.clock.advanceTime(MINUTE_MS)
		await createTestNotification(server, fixture.guardian, { kind: "subscriptionActivated" })

		await retryMemberRemovals(server)

		expect(await server.listNotificationKinds(fixture.guardian)).toEqual([
			"guardianRemoved",
			"subscriptionActivated",
		])
	})

	it("keeps the pickup of a guardian who has rejoined", async () => {
		const fixture = await createTestFamily(server)
		const { parent, guardian, child } = fixture
		await interruptCleanup(() => removeGuardian(fixture))
		const { code } = await inviteTestGuardian(server, parent, guardian.email)
		await server.callFunction(guardian, "acceptInvitation", { code })
		const { groupId } = await startTestPickup(server, guardian, [child])

		await retryMemberRemovals(server)

		expect((await server.database.get(pickupGroupsCollection, groupId)).status).toBe("started")
	})
})
