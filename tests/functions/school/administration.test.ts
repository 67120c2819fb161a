import { randomUUID } from "node:crypto"
import {
	buildDefaultSubjects,
	buildDefaultTerms,
	childrenCollection,
	getCountryDefaults,
	joinCodesCollection,
	schoolsCollection,
	usersCollection,
} from "@najma/domain"
import { createTestAdult, createTestSchool, createTestStaff } from "../../support/builders"
import { buildQuizInput, createTestClass, issueTestJoinCode } from "../../support/school"
import { createTestServer, TEST_TODAY } from "../../support/server"

const server = createTestServer()
const { database } = server

const REGISTRATION = {
	...getCountryDefaults("KW"),
	requestId: "school",
	name: { en: "Al Bayan School", ar: "مدرسة البيان" },
	country: "KW",
	location: { latitude: 29.37, longitude: 47.98 },
	dismissalTime: "13:30",
	grades: ["1A"],
	subjects: buildDefaultSubjects(),
	terms: buildDefaultTerms(TEST_TODAY),
}

function createNewStaff() {
	return createTestAdult(server, { role: "staff", name: "Reem Al Qahtani" })
}

async function createSchoolWithAdmin() {
	const school = await createTestSchool(server)
	return { school, admin: await createTestStaff(server, school, ["admin"]) }
}

function getProfile({ id }: { id: string }) {
	return database.get(usersCollection, id)
}

describe("registerSchool", () => {
	it("makes the registrant its administrator", async () => {
		const staff = await createNewStaff()

		await server.callFunction(staff, "registerSchool", REGISTRATION)

		expect(await getProfile(staff)).toMatchObject({ schoolId: `${staff.id}_school`, permissions: ["admin"] })
	})

	it("sets the default daily limit in the school's currency", async () => {
		const staff = await createNewStaff()

		await server.callFunction(staff, "registerSchool", REGISTRATION)

		expect((await database.get(schoolsCollection, `${staff.id}_school`)).defaultDailyLimitMinor).toBe(4000)
	})

	it("keeps the join code when it is retried", async () => {
		const staff = await createNewStaff()
		await server.callFunction(staff, "registerSchool", REGISTRATION)
		const firstJoinCode = await database.get(joinCodesCollection, `${staff.id}_school`)

		await server.callFunction(staff, "registerSchool", REGISTRATION)

		expect(await database.get(joinCodesCollection, `${staff.id}_school`)).toEqual(firstJoinCode)
	})

	it("refuses staff who already have a school", async () => {
		const { admin } = await createSchoolWithAdmin()

		const result = server.callFunction(admin, "registerSchool", REGISTRATION)

		await expect(result).rejects.toMatchObject({ code: "already-at-school" })
	})
})

describe("findSchool", () => {
	it("ignores spaces and letter case", async () => {
		const { school, admin } = await createSchoolWithAdmin()
		const joinCode = [...(await issueTestJoinCode(server, admin)).toLowerCase()].join(" ")

		const result = await server.callFunction(admin, "findSchool", { joinCode })

		expect(result).toEqual({ id: school.id, name: school.name, grades: ["4B", "5A"] })
	})

	it("refuses a code that was replaced", async () => {
		const { admin } = await createSchoolWithAdmin()
		const joinCode = await issueTestJoinCode(server, admin)
		await server.callFunction(admin, "replaceJoinCode", {})

		const result = server.callFunction(admin, "findSchool", { joinCode })

		await expect(result).rejects.toMatchObject({ code: "join-code-invalid" })
	})

	it("rate-limits the eleventh wrong code", async () => {
		const staff = await createNewStaff()
		const sendWrongCode = () => server.callFunction(staff, "findSchool", { joinCode: "00000000" })
		for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) await sendWrongCode().catch(() => null)

		await expect(sendWrongCode()).rejects.toMatchObject({ code: "too-many-attempts" })
	})
})

describe("updateSchool", () => {
	it("changes only the given fields", async () => {
		const { school, admin } = await createSchoolWithAdmin()

		await server.callFunction(admin, "updateSchool", { dismissalTime: "14:00" })

		expect(await database.get(schoolsCollection, school.id)).toEqual({ ...school, dismissalTime: "14:00" })
	})

	it("copies a new time zone to the school's children", async () => {
		const { child, admin } = await createTestClass(server)

		await server.callFunction(admin, "updateSchool", { timeZone: "Asia/Dubai" })

		expect((await database.get(childrenCollection, child.id)).timeZone).toBe("Asia/Dubai")
	})

	it("takes removed grades away from their teacher", async () => {
		const { school, admin } = await createSchoolWithAdmin()
		const teacher = await createTestStaff(server, school, ["teacher"], { grades: ["4B", "5A"] })

		await server.callFunction(admin, "updateSchool", { grades: ["6A"] })

		expect((await getProfile(teacher)).grades).toEqual([])
	})

	it("refuses to remove a grade that has a student", async () => {
		const { admin } = await createTestClass(server)

		const result = server.callFunction(admin, "updateSchool", { grades: ["5A"] })

		await expect(result).rejects.toMatchObject({ code: "grade-in-use", details: { grade: "4B" } })
	})

	it.each([
		["subjects", "maths"],
		["terms", "term2"],
	] as const)("refuses to remove from %s one that has marks", async (field, removedId) => {
		const { school, child, admin } = await createTestClass(server)
		await server.callFunction(admin, "saveAssessment", buildQuizInput(child.id, 8))

		const result = server.callFunction(admin, "updateSchool", {
			[field]: school[field].filter(({ id }) => id !== removedId),
		})

		await expect(result).rejects.toMatchObject({ code: "has-marks" })
	})
})

describe("a staff request", () => {
	it("grants no permission", async () => {
		const [{ school, admin }, staff] = await Promise.all([createSchoolWithAdmin(), createNewStaff()])

		await server.callFunction(staff, "requestStaffAccess", {
			joinCode: await issueTestJoinCode(server, admin),
		})

		expect(await getProfile(staff)).toMatchObject({ schoolId: school.id, permissions: [] })
	})

	it("can be cancelled while it is pending", async () => {
		const staff = await createTestStaff(server, await createTestSchool(server), [])

		await server.callFunction(staff, "cancelStaffRequest", {})

		expect((await getProfile(staff)).schoolId).toBeNull()
	})

	it("cannot be approved by the requester", async () => {
		const staff = await createTestStaff(server, await createTestSchool(server), [])

		const result = server.callFunction(staff, "setStaffAccess", {
			userId: staff.id,
			permissions: ["admin"],
			grades: [],
		})

		await expect(result).rejects.toMatchObject({ code: "permission-denied" })
	})

	it.each([
		["is unverified", { emailVerified: false }],
		["was changed after sign-up", { email: `${randomUUID()}@example.com`, emailVerified: true }],
	])("cannot be approved when the requester's email %s", async (_name, accountFields) => {
		const { school, admin } = await createSchoolWithAdmin()
		const staff = await createTestStaff(server, school, [])
		await server.auth.updateUser(staff.id, accountFields)

		const result = server.callFunction(admin, "setStaffAccess", {
			userId: staff.id,
			permissions: ["clerk"],
			grades: [],
		})

		await expect(result).rejects.toMatchObject({ code: "requester-email-unverified" })
	})
})

describe("setStaffAccess", () => {
	it("stores a teacher's grades in the school's order", async () => {
		const { admin, teacher } = await createTestClass(server)

		await server.callFunction(admin, "setStaffAccess", {
			userId: teacher.id,
			permissions: ["teacher"],
			grades: ["5A", "4B"],
		})

		expect((await getProfile(teacher)).grades).toEqual(["4B", "5A"])
	})
})

describe("removeStaff", () => {
	it("clears the member's access", async () => {
		const { admin, teacher } = await createTestClass(server)

		await server.callFunction(admin, "removeStaff", { userId: teacher.id })

		expect(await getProfile(teacher)).toMatchObject({ schoolId: null, permissions: [], grades: [] })
	})

	it("notifies the member", async () => {
		const { admin, teacher } = await createTestClass(server)

		await server.callFunction(admin, "removeStaff", { userId: teacher.id })

		expect(await server.listNotifications(teacher)).toMatchObject([{ kind: "staffAccessChanged" }])
	})

	it("refuses a user who is not staff of the school", async () => {
		const { admin, parent } = await createTestClass(server)

		const result = server.callFunction(admin, "removeStaff", { userId: parent.id })

		await expect(result).rejects.toMatchObject({ code: "not-found" })
	})
})

describe("the last administrator", () => {
	it("cannot be removed", async () => {
		const { admin } = await createSchoolWithAdmin()

		const result = server.callFunction(admin, "removeStaff", { userId: admin.id })

		await expect(result).rejects.toMatchObject({ code: "last-admin" })
	})

	it("cannot give up the permission", async () => {
		const { admin } = await createSchoolWithAdmin()

		const result = server.callFunction(admin, "setStaffAccess", {
			userId: admin.id,
			permissions: ["clerk"],
			grades: [],
		})

		await expect(result).rejects.toMatchObject({ code: "last-admin" })
	})

	it("remains when two administrators remove each other at once", async () => {
		const { school, admin } = await createSchoolWithAdmin()
		const otherAdmin = await createTestStaff(server, school, ["admin"])

		await Promise.allSettled([
			server.callFunction(admin, "removeStaff", { userId: otherAdmin.id }),
			server.callFunction(otherAdmin, "removeStaff", { userId: admin.id }),
		])

		expect(await server.listWhere(usersCollection, "schoolId", school.id)).toHaveLength(1)
	})
})
