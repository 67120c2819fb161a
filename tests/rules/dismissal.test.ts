import {
	queryActivePickups,
	queryDismissalQueue,
	queryPickupHistory,
	querySchoolHandovers,
} from "@najma/domain"
import { collection, doc, getDocs, query, updateDoc, where } from "firebase/firestore"
import { createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

const GUARDIAN_RECORD = { familyId: "family", schoolId: "school", pickerId: "guardian" }
const PARENT_RECORD = { ...GUARDIAN_RECORD, pickerId: "parent" }
const VALID_POSITION = { lastLat: 24.71, lastLng: 46.67, updatedAt: "2027-03-09T10:20:00.000Z" }

async function listPositionUpdaters(pickerId: string, fields: object) {
	const path = "pickupPositions/updated"
	await rules.seedDocuments({
		[path]: { familyId: "family", pickerId, lastLat: null, lastLng: null, updatedAt: null },
	})
	return rules.listAllowedActors((firestore) => updateDoc(doc(firestore, path), { ...fields }))
}

describe("pickupGroups", () => {
	it("limits a group to its family's adults and its school's officers", async () => {
		expect(await rules.listReaders("pickupGroups/group", GUARDIAN_RECORD)).toEqual([
			"parent",
			"guardian",
			"officer",
		])
	})

	it.each([queryActivePickups, queryPickupHistory])(
		"limits %p to the family's adults",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("family"))).toEqual(["parent", "guardian"])
		},
	)

	it.each([queryDismissalQueue, querySchoolHandovers])(
		"limits %p to the school's officers",
		async (buildQuery) => {
			expect(await rules.listQueryReaders(buildQuery("school"))).toEqual(["officer"])
		},
	)
})

describe("handoverCodes", () => {
	it("shares a guardian's code with the owner only", async () => {
		expect(await rules.listReaders("handoverCodes/guardianGroup", GUARDIAN_RECORD)).toEqual([
			"parent",
			"guardian",
		])
	})

	it("shares the owner's code with nobody", async () => {
		expect(await rules.listReaders("handoverCodes/parentGroup", PARENT_RECORD)).toEqual(["parent"])
	})

	it("hides the code from a picker who was removed", async () => {
		expect(
			await rules.listReaders("handoverCodes/removedGroup", {
				...GUARDIAN_RECORD,
				pickerId: "removedGuardian",
			}),
		).toEqual(["parent"])
	})
})

describe("pickupPositions", () => {
	it("limits the position to the family's adults", async () => {
		expect(await rules.listReaders("pickupPositions/group", PARENT_RECORD)).toEqual(["parent", "guardian"])
	})

	it("lets only the picker update the position", async () => {
		expect(await listPositionUpdaters("guardian", VALID_POSITION)).toEqual(["guardian"])
	})

	it("denies an update by a picker who was removed", async () => {
		expect(await listPositionUpdaters("removedGuardian", VALID_POSITION)).toEqual([])
	})

	it.each([
		{ lastLat: 90.1 },
		{ lastLat: "24.71" },
		{ lastLat: -90.1 },
		{ lastLng: 180.1 },
		{ lastLng: -180.1 },
		{ lastLng: "46.67" },
		{ lastLng: NaN },
		{ updatedAt: "yesterday" },
		{ updatedAt: null },
		{ pickerId: "parent" },
		{ familyId: "otherFamily" },
		{ status: "arrived" },
	])("denies an update with %p", async (fields) => {
		expect(await listPositionUpdaters("guardian", { ...VALID_POSITION, ...fields })).toEqual([])
	})
})

describe("every dismissal collection", () => {
	it.each(["handoverCodes", "pickupPositions"])("lets nobody list %s", async (name) => {
		expect(
			await rules.listAllowedActors((firestore) =>
				getDocs(query(collection(firestore, name), where("familyId", "==", "family"))),
			),
		).toEqual([])
	})

	it.each(["pickupGroups", "handoverCodes", "pickupPositions"])(
		"denies every other write to %s",
		async (name) => {
			expect(await rules.listWriters(`${name}/written`, { ...PARENT_RECORD, ...VALID_POSITION })).toEqual([])
		},
	)
})
