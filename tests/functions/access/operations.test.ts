import { AppError, attemptCountersCollection, type OperationName, type User } from "@najma/domain"
import { getIdentity } from "../../../dev/emulators/localServer"
import { runOperation } from "../../../functions/src/runOperation"
import { createTestServer, TEST_NOW } from "../../support/server"
import { type AccessRule, ALL_ROLES, type OutsiderGroup } from "./accessRow"
import { ACCESS_TABLE } from "./accessTable"
import { type Accounts, createAccounts, createSchoolWithMembers, type RoleName } from "./accounts"
import {
	type InputVariant,
	isRecordId,
	listFields,
	listMalformedVariants,
	listOversizeVariants,
} from "./inputVariants"
import { spyOnWrites } from "./writeSpies"

const server = createTestServer()
const { listWriteTargets, listSetDocuments, clearWrites, discardWrites } = spyOnWrites(server)
const areas = Object.values(ACCESS_TABLE)
const validInputs = {} as Record<OperationName, object>
let accounts: Accounts
let fixturePaths: Set<string>
let fixtureValues: Set<unknown>

beforeAll(async () => {
	const otherSchool = await createSchoolWithMembers(server)
	clearWrites()
	accounts = await createAccounts(server, otherSchool.membersByRole)
	for (const { createInputs } of areas) Object.assign(validInputs, await createInputs(server, accounts))
	fixturePaths = new Set(listWriteTargets())
	fixtureValues = new Set(listFields(listSetDocuments()).map(({ value }) => value))
	// Every test then starts from the same documents, even after one that deletes an account.
	discardWrites()
})

beforeEach(clearWrites)

function getFreshIdentity(user: User) {
	const { uid, claims } = getIdentity(user)
	return { uid, claims: { ...claims, auth_time: Date.parse(TEST_NOW) / 1000 } }
}

/** Returns "succeeded" or the code of an AppError. Any other exception fails the test. */
async function getCallResult(caller: User | null, name: OperationName, input: unknown = validInputs[name]) {
	try {
		await runOperation(server, caller && getFreshIdentity(caller), name, input)
		return "succeeded"
	} catch (error) {
		if (error instanceof AppError) return error.code
		throw error
	}
}

function listResultsByRole(
	callersByRole: Partial<Record<RoleName, User>>,
	roles: readonly RoleName[],
	name: OperationName,
) {
	const calls = roles.flatMap((role) => {
		const caller = callersByRole[role]
		return caller ? getCallResult(caller, name).then((result) => ({ role, result })) : []
	})
	return Promise.all(calls)
}

function getValidCaller({ validCaller, roles }: AccessRule) {
	return accounts[validCaller ?? roles[0]]
}

/** Returns a line for each variant that does not give its expected code. */
async function listMismatches(caller: User, name: OperationName, variants: InputVariant[]) {
	const mismatches = await Promise.all(
		variants.map(async ({ label, input, expectedCode }) => {
			const result = await getCallResult(caller, name, input)
			return result === expectedCode ? [] : `${label}: expected "${expectedCode}", got "${result}"`
		}),
	)
	return mismatches.flat()
}

/** A wrong code must still count towards the caller's attempt limit. */
function expectNoWrites() {
	expect(listWriteTargets().filter((path) => !path.startsWith(attemptCountersCollection.name))).toEqual([])
}

/** A sibling is a child, so that group applies only to an operation that a child may call. */
function listOutsiderCases({ roles, outsiders }: AccessRule) {
	return Object.entries(outsiders)
		.filter(([group]) => group !== "sibling" || roles.includes("child"))
		.map(([group, expectedResult]) => ({ group: group as OutsiderGroup, expectedResult }))
}

describe.each(areas.flatMap(({ rows }) => rows))("$name", (row) => {
	const { name, roles } = row
	const wrongRoles = ALL_ROLES.filter((role) => !roles.includes(role))

	it("has a row whose ids are all in the fixture", () => {
		const ids = listFields(validInputs[name]).filter(isRecordId)

		expect(ids.filter(({ value }) => !fixtureValues.has(value))).toEqual([])
	})

	it("accepts its row's input from the valid caller", async () => {
		const result = await getCallResult(getValidCaller(row), name)

		expect(result).toBe("succeeded")
		expect(listWriteTargets().length === 0).toBe(row.isReadOnly ?? false)
	})

	it("refuses a signed-out caller", async () => {
		const result = await getCallResult(null, name)

		expect(result).toBe("unauthenticated")
		expectNoWrites()
	})

	if (wrongRoles.length > 0) {
		it(`refuses every role but ${roles.join(", ")}`, async () => {
			const calls = await listResultsByRole(accounts, wrongRoles, name)

			expect(calls).toEqual(wrongRoles.map((role) => ({ role, result: "permission-denied" })))
			expectNoWrites()
		})
	}

	for (const { group, expectedResult } of listOutsiderCases(row)) {
		if (expectedResult === "own-data") {
			it(`changes no document of the fixture for ${group}`, async () => {
				const calls = await listResultsByRole(accounts.outsiders[group], roles, name)

				expect(calls).toHaveLength(roles.length)
				expect(listWriteTargets().filter((path) => fixturePaths.has(path))).toEqual([])
			})
		} else {
			it(`gives "${expectedResult}" to ${group} without a write`, async () => {
				const calls = await listResultsByRole(accounts.outsiders[group], roles, name)

				expect([...new Set(calls.map(({ result }) => result))]).toEqual([expectedResult])
				expectNoWrites()
			})
		}
	}

	it("refuses each malformed field", async () => {
		const variants = listMalformedVariants(name, validInputs[name])

		expect(await listMismatches(getValidCaller(row), name, variants)).toEqual([])
		expectNoWrites()
	})

	it("refuses each oversize field", async () => {
		const variants = listOversizeVariants(validInputs[name])

		expect(await listMismatches(getValidCaller(row), name, variants)).toEqual([])
		expectNoWrites()
	})
})
