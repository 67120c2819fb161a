import { usersCollection } from "@najma/domain"
import { doc, getDoc, updateDoc } from "firebase/firestore"
import { createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

function listProfileReaders(userId: string) {
	return rules.listAllowedActors((firestore) => getDoc(doc(firestore, "users", userId)))
}

function listProfileUpdaters(fields: object) {
	return rules.listAllowedActors((firestore) => updateDoc(doc(firestore, "users/parent"), { ...fields }))
}

describe("users", () => {
	it.each(["parent", "child", "removedGuardian"])(
		"shows the profile of %s to that user only",
		async (userId) => {
			expect(await listProfileReaders(userId)).toEqual([userId])
		},
	)

	it("hides a signed-out child's profile from their old token", async () => {
		expect(await listProfileReaders("signedOutChild")).toEqual([])
	})

	it("lets nobody list every profile of a family", async () => {
		expect(
			await rules.listQueryReaders({
				collection: usersCollection,
				where: [["familyId", "==", "family"]],
				limit: 20,
			}),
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
