import {
	queryChildLoginCode,
	queryFamilyChildren,
	queryFamilyGuardians,
	queryFamilyInvitations,
	queryInvitationByCode,
	queryLoginCodeByValue,
} from "@najma/domain"
import { createRulesFixture } from "../support/rules"

const rules = createRulesFixture()
const FAMILY_RECORD = { familyId: "family" }

describe("documents", () => {
	it.each([
		["families/family", ["parent", "guardian"]],
		["children/child", ["parent", "guardian", "child"]],
		["invitations/invitation", ["parent"]],
		["loginCodes/child", ["parent"]],
		["attemptCounters/counter", []],
	])("shows %s to %j", async (path, expectedReaders) => {
		expect(await rules.listReaders(path, FAMILY_RECORD)).toEqual(expectedReaders)
	})

	it("hides a sibling from a child", async () => {
		expect(await rules.listReaders("children/sibling", FAMILY_RECORD)).toEqual([
			"parent",
			"guardian",
			"sibling",
		])
	})

	it("hides a signed-out child's record from their old token", async () => {
		expect(await rules.listReaders("children/signedOutChild", FAMILY_RECORD)).toEqual(["parent", "guardian"])
	})

	it.each([
		"families/family",
		"children/child",
		"invitations/invitation",
		"loginCodes/child",
		"attemptCounters/counter",
	])("lets nobody write %s", async (path) => {
		expect(await rules.listWriters(path, FAMILY_RECORD)).toEqual([])
	})
})

describe("queries", () => {
	it("lists a family's children for its adults", async () => {
		expect(await rules.listQueryReaders(queryFamilyChildren("family"))).toEqual(["parent", "guardian"])
	})

	it("lists a family's guardians for its owner", async () => {
		expect(await rules.listQueryReaders(queryFamilyGuardians("family"))).toEqual(["parent"])
	})

	it("lists a family's invitations for its owner", async () => {
		expect(await rules.listQueryReaders(queryFamilyInvitations("family"))).toEqual(["parent"])
	})

	it("lists a child's sign-in code for the owner", async () => {
		expect(await rules.listQueryReaders(queryChildLoginCode("family", "child"))).toEqual(["parent"])
	})

	it("lets nobody test a sign-in code by query", async () => {
		expect(await rules.listQueryReaders(queryLoginCodeByValue("048213"))).toEqual([])
	})

	it("lets nobody test an invitation code by query", async () => {
		expect(await rules.listQueryReaders(queryInvitationByCode("karim@example.com", "ABCD2345"))).toEqual([])
	})
})
