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
		["open gifts", () => rules.listQueryReaders(queryOpenGifts("family", "child"))],
		["granted gifts", () => rules.listQueryReaders(queryGrantedGifts("family", "child"))],
		["open goals", () => rules.listQueryReaders(queryOpenGoals("family", "child"))],
		["completed goals", () => rules.listQueryReaders(queryCompletedGoals("family", "child"))],
		["star history", () => rules.listQueryReaders(queryStarTransactions("family", "child"))],
	])("lets a child and the family's adults list the child's %s", async (_description, listReaders) => {
		expect(await listReaders()).toEqual(["parent", "guardian", "child"])
	})

	it("lets only adults list the gifts of every child", async () => {
		expect(await rules.listQueryReaders(queryFamilyOpenGifts("family"))).toEqual(["parent", "guardian"])
	})
})
