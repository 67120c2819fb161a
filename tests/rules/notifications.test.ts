import { queryAnnouncements, queryNotifications } from "@najma/domain"
import { doc, updateDoc } from "firebase/firestore"
import { createRulesFixture, SCHOOL_MEMBERS } from "../support/rules"

const rules = createRulesFixture()
const notification = { userId: "parent", deepLink: "najma://wallet", readAt: null }

async function listNotificationUpdaters(fields: object) {
	await rules.seedDocuments({ "notifications/first": notification })
	return rules.listAllowedActors((firestore) =>
		updateDoc(doc(firestore, "notifications/first"), { ...fields }),
	)
}

describe("notifications", () => {
	it("are listed by their recipient only", async () => {
		expect(await rules.listQueryReaders(queryNotifications("parent"))).toEqual(["parent"])
	})

	it("are marked read by their recipient only", async () => {
		expect(await listNotificationUpdaters({ readAt: "2027-03-09T07:00:00.000Z" })).toEqual(["parent"])
	})

	it.each([
		{ readAt: "yesterday" },
		{ readAt: 5 },
		{ readAt: "2027-03-09T07:00:00.000Z", deepLink: "najma://home" },
	])("refuse the update %j", async (fields) => {
		expect(await listNotificationUpdaters(fields)).toEqual([])
	})

	it("are created and deleted by no client", async () => {
		expect(await rules.listWriters("notifications/first", notification)).toEqual([])
	})
})

describe("announcements", () => {
	it("are listed by the school's enrolled families and approved staff", async () => {
		expect(await rules.listQueryReaders(queryAnnouncements("school", "4B"))).toEqual(SCHOOL_MEMBERS)
	})

	it("are written by no client", async () => {
		expect(
			await rules.listWriters("announcements/first", { schoolId: "school", authorId: "teacher" }),
		).toEqual([])
	})
})

describe.each([
	"devices/first",
	"eventNotificationJobs/first",
	"memberRemovals/first",
	"uploadCounters/parent",
	"mediaRecords/first",
	"mediaFiles/first/chunks/first",
])("%s", (path) => {
	it("is read by no client", async () => {
		expect(await rules.listReaders(path, { userId: "parent", ownerId: "parent" })).toEqual([])
	})

	it("is written by no client", async () => {
		expect(await rules.listWriters(path, { userId: "parent", ownerId: "parent" })).toEqual([])
	})
})
