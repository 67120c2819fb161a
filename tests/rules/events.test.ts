import {
	queryEventRegistrations,
	queryFamilyRegistrations,
	queryPastEvents,
	queryScheduledEvents,
	queryScheduledGradeClasses,
	queryUpcomingClasses,
	queryUpcomingEvents,
} from "@najma/domain"
import { doc, getDoc } from "firebase/firestore"
import { CHILD_SCOPE, createRulesFixture, SCHOOL_MEMBERS } from "../support/rules"

const rules = createRulesFixture()

describe("virtualClasses and events", () => {
	it.each(["virtualClasses", "events"])("limits a document of %s to the school's members", async (name) => {
		expect(await rules.listReaders(`${name}/slot`, { schoolId: "school", grade: "4B" })).toEqual(
			SCHOOL_MEMBERS,
		)
	})

	it.each([
		["queryUpcomingClasses", queryUpcomingClasses("school", "4B")],
		["queryScheduledGradeClasses", queryScheduledGradeClasses("school", ["4B"])],
	])("limits %s to the school's members", async (_name, classQuery) => {
		expect(await rules.listQueryReaders(classQuery)).toEqual(SCHOOL_MEMBERS)
	})

	it.each([queryUpcomingEvents, queryScheduledEvents, queryPastEvents])(
		"limits %p to the school's members",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("school"))).toEqual(SCHOOL_MEMBERS)
		},
	)
})

describe("meetingLinks", () => {
	it("limits a link to the staff who manage its grade", async () => {
		expect(await rules.listReaders("meetingLinks/class", { schoolId: "school", grade: "4B" })).toEqual([
			"admin",
			"teacher",
		])
	})
})

describe("eventRegistrations", () => {
	it("hides a registration from every other family", async () => {
		expect(await rules.listReaders("eventRegistrations/event_child", CHILD_SCOPE)).toEqual([
			"parent",
			"guardian",
			"child",
			"admin",
		])
	})

	it("does not reveal that a registration is missing", async () => {
		expect(
			await rules.listAllowedActors((firestore) =>
				getDoc(doc(firestore, "eventRegistrations/event_sibling")),
			),
		).toEqual([])
	})

	it("limits a family's list to its adults", async () => {
		expect(await rules.listQueryReaders(queryFamilyRegistrations("event", "family", null))).toEqual([
			"parent",
			"guardian",
		])
	})

	it("lets a child list their own registration", async () => {
		expect(await rules.listQueryReaders(queryFamilyRegistrations("event", "family", "child"))).toEqual([
			"parent",
			"guardian",
			"child",
		])
	})

	it("limits an event's registrations to administrators", async () => {
		expect(await rules.listQueryReaders(queryEventRegistrations("school", "event"))).toEqual(["admin"])
	})
})

describe("every events collection", () => {
	it.each(["virtualClasses", "meetingLinks", "events", "eventRegistrations"])(
		"lets no client write %s",
		async (name) => {
			expect(await rules.listWriters(`${name}/written`, CHILD_SCOPE)).toEqual([])
		},
	)
})
