import { doc, getDoc, updateDoc } from "firebase/firestore"
import { createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

function listProfileUpdaters(fields: object) {
	return rules.listAllowedActors((firestore) => updateDoc(doc(firestore, "users/parent"), { ...fields }))
}

describe("users", () => {
	it("shows a parent's profile to that parent only", async () => {
		expect(await rules.listAllowedActors((firestore) => getDoc(doc(firestore, "users/parent")))).toEqual([
			"parent",
		])
	})

	it("shows a removed guardian their own profile", async () => {
		expect(
			await rules.listAllowedActors((firestore) => getDoc(doc(firestore, "users/removedGuardian"))),
		).toEqual(["removedGuardian"])
	})

	it("hides a signed-out child's profile from their old token", async () => {
		expect(
			await rules.listAllowedActors((firestore) => getDoc(doc(firestore, "users/signedOutChild"))),
		).toEqual([])
	})

	it.each([{ locale: "ar" }, { currency: "KWD" }, { currency: null }])(
		"lets only the owner set %j",
		async (fields) => {
			expect(await listProfileUpdaters(fields)).toEqual(["parent"])
		},
	)

	it.each([
		{ role: "staff" },
		{ familyId: "otherFamily" },
		{ permissions: ["admin"] },
		{ enrolledSchoolIds: ["otherSchool"] },
		{ sessionVersion: 5 },
		{ locale: "fr" },
		{ currency: "XXX" },
	])("lets nobody set %j", async (fields) => {
		expect(await listProfileUpdaters(fields)).toEqual([])
	})

	it("lets nobody create or delete a profile", async () => {
		expect(await rules.listWriters("users/newUser", { role: "parent" })).toEqual([])
	})
})
