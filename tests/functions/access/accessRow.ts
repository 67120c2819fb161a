import type { AreaName, ErrorCode, OperationInput, OperationName, operationsByArea } from "@najma/domain"
import type { TestServer } from "../../support/server"
import type { Accounts, RoleName } from "./accounts"

export const ADULTS = ["parent", "guardian"] as const
export const FAMILY_MEMBERS = [...ADULTS, "child"] as const
export const GRADE_STAFF = ["teacher", "admin"] as const
export const ALL_STAFF = [
	...GRADE_STAFF,
	"clerk",
	"librarian",
	"officer",
	"pendingStaff",
	"newStaff",
] as const
export const ALL_ROLES = [...FAMILY_MEMBERS, ...ALL_STAFF] as const

export const TOMORROW = "2027-03-10"

export type OutsiderGroup = keyof Accounts["outsiders"]

/**
 * What an outsider with an allowed role gets: an error code; "succeeded", when the operation skips a foreign id and
 * writes nothing; or "own-data", when the input addresses only the caller's own account, family or school.
 */
type OutsiderResults = Partial<Record<OutsiderGroup, ErrorCode | "succeeded" | "own-data">>

export const SCHOOL_RECORD: OutsiderResults = { otherSchool: "not-found" }
export const GRADE_RECORD: OutsiderResults = { ...SCHOOL_RECORD, otherGrade: "permission-denied" }
export const FAMILY_RECORD: OutsiderResults = {
	...SCHOOL_RECORD,
	otherFamily: "not-found",
	sibling: "not-found",
}
export const NO_FOREIGN_ID: OutsiderResults = { otherSchool: "own-data" }
/** The input names a grade, which is looked up in the caller's own school. */
export const GRADE_NAME: OutsiderResults = { ...NO_FOREIGN_ID, otherGrade: "permission-denied" }

export type AccessRule = {
	/** Every role that may call the operation. */
	roles: readonly [RoleName, ...RoleName[]]
	/** The account for which the input is valid, when it is not the first of `roles`. */
	validCaller?: RoleName | "childlessParent"
	/** Set when even the valid call writes nothing. */
	isReadOnly?: true
	outsiders: OutsiderResults
}

export const OWNER_RULE: AccessRule = { roles: ["parent"], outsiders: FAMILY_RECORD }
export const ADULT_RULE: AccessRule = { roles: ADULTS, outsiders: FAMILY_RECORD }
export const CHILD_RULE: AccessRule = { roles: ["child"], outsiders: FAMILY_RECORD }
export const ADMIN_RULE: AccessRule = { roles: ["admin"], outsiders: SCHOOL_RECORD }
export const GRADE_STAFF_RULE: AccessRule = { roles: GRADE_STAFF, outsiders: GRADE_RECORD }

type AreaRows<Area extends AreaName, Records> = {
	[Name in keyof (typeof operationsByArea)[Area] & OperationName]: AccessRule & {
		/** Omits no optional field and leaves no array empty, because the invalid inputs derive from it. */
		buildInput: (fixture: Accounts & Records) => OperationInput<Name>
	}
}

export type AreaAccess<Area extends AreaName> = {
	area: Area
	rows: (AccessRule & { name: OperationName })[]
	/** Creates the area's records, and returns a valid input for each of its operations. */
	createInputs: (server: TestServer, accounts: Accounts) => Promise<Record<string, object>>
}

/** `rowsByName` must have a row for every operation of `area`. */
export function defineAreaAccess<Area extends AreaName, Records>(
	area: Area,
	createRecords: (server: TestServer, accounts: Accounts) => Promise<Records>,
	rowsByName: NoInfer<AreaRows<Area, Records>>,
): AreaAccess<Area> {
	const rows = Object.entries<AccessRule & { buildInput: (fixture: Accounts & Records) => object }>(
		rowsByName,
	).map(([name, row]) => ({ ...row, name: name as OperationName }))
	return {
		area,
		rows,
		async createInputs(server, accounts) {
			const fixture = { ...accounts, ...(await createRecords(server, accounts)) }
			return Object.fromEntries(rows.map(({ name, buildInput }) => [name, buildInput(fixture)]))
		},
	}
}
