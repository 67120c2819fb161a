import {
	childrenCollection,
	enrollmentsCollection,
	parentWalletsCollection,
	type School,
	studentsCollection,
	usersCollection,
} from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import { requestEnrollment } from "../../../functions/src/school/enrollment"
import { createTestChild, createTestFamily, createTestSchool } from "../../support/builders"
import { addTestStudents, createPendingEnrollment, createTestClass } from "../../support/school"
import { createTestServer } from "../../support/server"

const server = createTestServer()
const { database } = server

function sendRequest(childId: string, school: School, grade = "4B") {
	return database.runTransaction((transaction) => requestEnrollment(transaction, childId, school, grade))
}

async function getEnrolledSchoolIds(user: { id: string }) {
	return (await database.get(usersCollection, user.id)).enrolledSchoolIds
}

describe("requestEnrollment", () => {
	it("records the parent's contact details", async () => {
		const { child, parent } = await createPendingEnrollment(server)

		expect(await database.get(enrollmentsCollection, child.id)).toMatchObject({
			status: "pending",
			parent: { name: "Sara Haddad", email: parent.email, phone: "+966501234567" },
		})
	})

	it("notifies the grade's teacher", async () => {
		const { teacher } = await createPendingEnrollment(server)

		expect(await server.listNotifications(teacher)).toMatchObject([
			{ body: { en: "Layla Haddad · Grade 4B" } },
		])
	})

	it("refuses a grade that the school lacks", async () => {
		const { child, school } = await createPendingEnrollment(server)

		await expect(sendRequest(child.id, school, "9Z")).rejects.toMatchObject({ code: "grade-unknown" })
	})

	it("refuses a child who is already confirmed at the school", async () => {
		const { child, school } = await createTestFamily(server)

		await expect(sendRequest(child.id, school, "5A")).rejects.toMatchObject({ code: "already-enrolled" })
	})

	it("replaces a declined request", async () => {
		const { child, school, admin } = await createPendingEnrollment(server)
		await server.callFunction(admin, "declineEnrollment", { childId: child.id, note: "Wrong grade" })

		await sendRequest(child.id, school, "5A")

		expect(await database.get(enrollmentsCollection, child.id)).toMatchObject({
			status: "pending",
			grade: "5A",
			declineNote: "",
		})
	})
})

describe("confirmEnrollment", () => {
	it("puts the child on the roster", async () => {
		const { child, teacher } = await createPendingEnrollment(server)

		await server.callFunction(teacher, "confirmEnrollment", { childId: child.id })

		expect(await database.get(studentsCollection, child.id)).toMatchObject({
			name: "Layla Haddad",
			grade: "4B",
		})
	})

	it("grants school access to every member of the family", async () => {
		const { school, child, parent, guardian, admin } = await createPendingEnrollment(server)

		await server.callFunction(admin, "confirmEnrollment", { childId: child.id })

		expect(await Promise.all([parent, guardian, child].map(getEnrolledSchoolIds))).toEqual([
			[school.id],
			[school.id],
			[school.id],
		])
	})

	it("notifies the parent once when it is retried", async () => {
		const { child, parent, teacher } = await createPendingEnrollment(server)
		await server.callFunction(teacher, "confirmEnrollment", { childId: child.id })

		await server.callFunction(teacher, "confirmEnrollment", { childId: child.id })

		expect(await server.listNotifications(parent)).toMatchObject([{ title: { en: "Layla is enrolled" } }])
	})

	it("refuses while the parent's email is unverified", async () => {
		const { child, parent, admin } = await createPendingEnrollment(server)
		await server.auth.updateUser(parent.id, { emailVerified: false })

		const result = server.callFunction(admin, "confirmEnrollment", { childId: child.id })

		await expect(result).rejects.toMatchObject({ code: "requester-email-unverified" })
	})

	it("refuses the 61st student of a grade", async () => {
		const { child, admin } = await createPendingEnrollment(server)
		await addTestStudents(server, child, 60)

		const result = server.callFunction(admin, "confirmEnrollment", { childId: child.id })

		await expect(result).rejects.toMatchObject({ code: "grade-full", details: { limit: 60 } })
	})

	it("refuses a request that a colleague declined", async () => {
		const { child, admin, teacher } = await createPendingEnrollment(server)
		await server.callFunction(admin, "declineEnrollment", { childId: child.id, note: "" })

		const result = server.callFunction(teacher, "confirmEnrollment", { childId: child.id })

		await expect(result).rejects.toMatchObject({ code: "enrollment-decided" })
	})
})

describe("declineEnrollment", () => {
	it("sends the school's note to the parent", async () => {
		const { child, parent, teacher } = await createPendingEnrollment(server)

		await server.callFunction(teacher, "declineEnrollment", { childId: child.id, note: "She is in 5A" })

		expect(await server.listNotifications(parent)).toMatchObject([{ body: { en: "She is in 5A" } }])
	})
})

describe("getEnrollmentChecks", () => {
	it("finds only the student with the same name and birth date", async () => {
		const { child, school, teacher } = await createPendingEnrollment(server)
		const otherFamily = await createTestFamily(server, {
			school,
			child: { name: "LAYLA haddad", grade: "5A" },
		})
		await createTestChild(server, otherFamily, { birthDate: "2016-01-01" })
		await createTestChild(server, otherFamily, { name: "Lina Haddad" })

		const checks = await server.callFunction(teacher, "getEnrollmentChecks", { childId: child.id })

		expect(checks.matchingStudents).toMatchObject([{ id: otherFamily.child.id, grade: "5A" }])
	})

	it("reports an unverified email for a requester whose Auth user is deleted", async () => {
		const { admin, parent, child } = await createPendingEnrollment(server)
		await server.auth.deleteUser(parent.id)

		const { isEmailVerified } = await server.callFunction(admin, "getEnrollmentChecks", { childId: child.id })

		expect(isEmailVerified).toBe(false)
	})
})

describe("lifecycle hooks", () => {
	it("copy a child's new name to the roster", async () => {
		const { child } = await createTestFamily(server)
		await server.updateDocument(childrenCollection, child.id, { name: "Laila Haddad" })

		await runLifecycleHooks("onChildUpdate", server, { ...child, name: "Laila Haddad" })

		expect(await database.get(studentsCollection, child.id)).toMatchObject({ name: "Laila Haddad" })
	})

	it("copy a parent's new phone number to the enrollment", async () => {
		const { child, parent } = await createPendingEnrollment(server)

		await runLifecycleHooks("onUserUpdate", server, { ...parent, phone: "+966555000111" })

		expect((await database.get(enrollmentsCollection, child.id)).parent.phone).toBe("+966555000111")
	})
})

describe("moveStudents", () => {
	it("changes the grade on every record of the enrollment", async () => {
		const { child, admin } = await createPendingEnrollment(server)
		await server.callFunction(admin, "confirmEnrollment", { childId: child.id })

		await server.callFunction(admin, "moveStudents", { childIds: [child.id], grade: "5A" })

		const records = await Promise.all([
			database.get(childrenCollection, child.id),
			database.get(studentsCollection, child.id),
			database.get(enrollmentsCollection, child.id),
		])
		expect(records.map(({ grade }) => grade)).toEqual(["5A", "5A", "5A"])
	})

	it("refuses a move that exceeds the grade's capacity", async () => {
		const { child, admin } = await createTestClass(server)
		await addTestStudents(server, child, 60, "5A")

		const result = server.callFunction(admin, "moveStudents", { childIds: [child.id], grade: "5A" })

		await expect(result).rejects.toMatchObject({ code: "grade-full" })
	})
})

describe("withdrawStudent", () => {
	it("takes the child off the roster", async () => {
		const { child, admin } = await createTestClass(server)

		await server.callFunction(admin, "withdrawStudent", { childId: child.id })

		expect(await database.find(studentsCollection, child.id)).toBeNull()
	})

	it("revokes school access from every member of the family", async () => {
		const { child, parent, guardian, admin } = await createTestClass(server)

		await server.callFunction(admin, "withdrawStudent", { childId: child.id })

		expect(await Promise.all([parent, guardian, child].map(getEnrolledSchoolIds))).toEqual([[], [], []])
	})

	it("keeps school access for the parent of an enrolled sibling", async () => {
		const { family, school, child, parent, admin } = await createTestClass(server)
		await createTestChild(server, { family, school }, { name: "Omar Haddad" })

		await server.callFunction(admin, "withdrawStudent", { childId: child.id })

		expect(await getEnrolledSchoolIds(parent)).toEqual([school.id])
	})

	it("returns the child's money to the parent wallet at that school", async () => {
		const { family, school, child, admin } = await createTestClass(server, {
			walletMinor: 1250,
			savingsMinor: 3000,
		})

		await server.callFunction(admin, "withdrawStudent", { childId: child.id })

		expect(await server.listWhere(parentWalletsCollection, "familyId", family.id)).toMatchObject([
			{ schoolId: school.id, balanceMinor: 4250 },
		])
	})
})

describe.each(["confirmed", "pending", "declined", "withdrawn"] as const)(
	"a %s child who changes school",
	(enrollmentStatus) => {
		const childFields = { enrollmentStatus, walletMinor: 1250, savingsMinor: 3000 }

		it("has zero balances at the new school", async () => {
			const { child } = await createTestFamily(server, { child: childFields })

			await sendRequest(child.id, await createTestSchool(server, { currency: "KWD" }))

			expect(await database.get(childrenCollection, child.id)).toMatchObject({
				currency: "KWD",
				walletMinor: 0,
				savingsMinor: 0,
			})
		})

		it("leaves all money in the parent wallet at the old school", async () => {
			const { family, school, child } = await createTestFamily(server, { child: childFields })

			await sendRequest(child.id, await createTestSchool(server, { currency: "KWD" }))

			expect(await server.listWhere(parentWalletsCollection, "familyId", family.id)).toMatchObject([
				{ schoolId: school.id, currency: "SAR", balanceMinor: 4250 },
			])
		})
	},
)
