import {
	queryCompletedGoals,
	queryFamilyOpenGifts,
	queryGrantedGifts,
	queryOpenGifts,
	queryOpenGoals,
	queryStarTransactions,
} from "@najma/domain"
import { CHILD_SCOPE, createRulesFixture } from "../support/rules"

const rules = createRulesFixture()

describe.each(["gifts", "goals", "starTransactions"])("%s", (collectionName) => {
	it("shows a child's document to that child and the family's adults", async () => {
		expect(await rules.listReaders(`${collectionName}/own`, CHILD_SCOPE)).toEqual([
			"parent",
			"guardian",
			"child",
		])
	})

	it("lets no client write", async () => {
		expect(await rules.listWriters(`${collectionName}/own`, CHILD_SCOPE)).toEqual([])
	})
})

describe("shared gifts", () => {
	it("shows one to the whole family", async () => {
		expect(await rules.listReaders("gifts/shared", { familyId: "family", childId: null })).toEqual([
			"parent",
			"guardian",
			"child",
			"sibling",
		])
	})

	it("lets the whole family list them", async () => {
		expect(await rules.listQueryReaders(queryOpenGifts("family", null))).toEqual([
			"parent",
			"guardian",
			"child",
			"sibling",
		])
	})
})

describe("queries", () => {
	it.each([
		["open gifts", queryOpenGifts("family", "child")],
		["granted gifts", queryGrantedGifts("family", "child")],
		["open goals", queryOpenGoals("family", "child")],
		["completed goals", queryCompletedGoals("family", "child")],
		["star history", queryStarTransactions("family", "child")],
	])("lets a child and the family's adults list the child's %s", async (_description, query) => {
		expect(await rules.listQueryReaders(query)).toEqual(["parent", "guardian", "child"])
	})

	it("lets only adults list the gifts of every child", async () => {
		expect(await rules.listQueryReaders(queryFamilyOpenGifts("family"))).toEqual(["parent", "guardian"])
	})
})
