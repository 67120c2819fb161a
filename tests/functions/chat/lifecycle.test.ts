import {
	chatReportsCollection,
	inboxEntriesCollection,
	type Permission,
	teacherDirectoriesCollection,
	usersCollection,
} from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import { leaveSchool, requestEnrollment } from "../../../functions/src/school/enrollment"
import { createTestStaff } from "../../support/builders"
import { type ChatFixture, createChatFixture } from "../../support/chat"
import { inviteTestGuardian } from "../../support/familyBuilders"
import { createTestServer } from "../../support/server"

const server = createTestServer()
let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture(server)
	await fixture.sendMessage(fixture.parent, "Hello")
})

async function listDirectoryTeachers() {
	return (await server.database.get(teacherDirectoriesCollection, fixture.school.id)).teachers
}

describe("changing a teacher's access", () => {
	async function setTeacherAccess(permissions: Permission[], grades: string[]) {
		const administrator = await createTestStaff(server, fixture.school, ["admin"])
		await server.callFunction(administrator, "setStaffAccess", {
			userId: fixture.teacher.id,
			permissions,
			grades,
		})
	}

	it("lists the new grades in the directory, without contact details", async () => {
		await setTeacherAccess(["teacher"], ["4B", "5A"])

		expect(await listDirectoryTeachers()).toEqual([
			{ id: fixture.teacher.id, name: "Huda Mansour", photoUrl: null, grades: ["4B", "5A"] },
		])
	})

	it("removes a deleted grade from the directory", async () => {
		await setTeacherAccess(["teacher", "admin"], ["4B", "5A"])

		await server.callFunction(fixture.teacher, "updateSchool", { grades: ["4B"] })

		expect(await listDirectoryTeachers()).toMatchObject([{ grades: ["4B"] }])
	})

	it("removes a former teacher from the directory", async () => {
		await setTeacherAccess(["clerk"], [])

		expect(await listDirectoryTeachers()).toEqual([])
	})

	it.each(["parent", "teacher"] as const)(
		"closes the %s's entry when the teacher leaves the grade",
		async (role) => {
			await setTeacherAccess(["teacher"], ["5A"])

			expect(await fixture.findEntry(fixture[role])).toMatchObject({ isClosed: true })
		},
	)

	it("reopens the entry when the teacher returns to the grade", async () => {
		await setTeacherAccess(["teacher"], ["5A"])

		await setTeacherAccess(["teacher"], ["4B"])

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ isClosed: false, unreadCount: 1 })
	})
})

describe("renaming a member", () => {
	it("shows the teacher the adult's new name", async () => {
		const renamedParent = { ...fixture.parent, name: "Sara Nasser" }
		await server.setDocuments(usersCollection, [renamedParent])

		await runLifecycleHooks("onUserUpdate", server, renamedParent)

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ contactName: "Sara Nasser" })
	})

	it("shows the teacher the child's new name", async () => {
		const { id: childId, birthDate } = fixture.child

		await server.callFunction(fixture.parent, "updateChild", {
			childId,
			name: "Leila Haddad",
			birthDate,
			photoUrl: null,
			allergens: [],
		})

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ childName: "Leila Haddad" })
	})
})

describe("a member leaving", () => {
	it("closes the parent's entry when the teacher is removed", async () => {
		const administrator = await createTestStaff(server, fixture.school, ["admin"])

		await server.callFunction(administrator, "removeStaff", { userId: fixture.teacher.id })

		expect(await fixture.findEntry(fixture.parent)).toMatchObject({ isClosed: true })
	})

	it("closes the teacher's entry when the child leaves the school", async () => {
		await server.database.runTransaction((transaction) => leaveSchool(transaction, fixture.child.id))

		expect(await fixture.findEntry(fixture.teacher)).toMatchObject({ isClosed: true })
	})
})

describe("a member returning", () => {
	it("reopens the teacher's entry when the child is enrolled again", async () => {
		const { child, school, teacher } = fixture
		await server.database.runTransaction((transaction) => leaveSchool(transaction, child.id))
		await server.database.runTransaction((transaction) =>
			requestEnrollment(transaction, child.id, school, "4B"),
		)

		await server.callFunction(teacher, "confirmEnrollment", { childId: child.id })

		expect(await fixture.findEntry(teacher)).toMatchObject({ isClosed: false })
	})

	it("reopens the teacher's entry when a guardian joins again", async () => {
		const { child, parent, guardian, teacher } = fixture
		await server.callFunction(teacher, "openStudentThreads", { childId: child.id })
		await server.callFunction(guardian, "leaveFamily", {})
		const { code } = await inviteTestGuardian(server, parent, guardian.email)

		await server.callFunction(guardian, "acceptInvitation", { code })

		expect(await server.listWhere(inboxEntriesCollection, "contactId", guardian.id)).toMatchObject([
			{ isClosed: false },
		])
	})
})

describe("deleting a member", () => {
	it.each([
		["child", () => runLifecycleHooks("onChildDelete", server, fixture.child)],
		["parent", () => runLifecycleHooks("onUserDelete", server, fixture.parent)],
		["teacher", () => runLifecycleHooks("onUserDelete", server, fixture.teacher)],
	])("leaves no document of the %s's thread", async (_role, deleteMember) => {
		await server.callFunction(fixture.teacher, "reportThread", {
			requestId: "report",
			threadId: fixture.threadId,
			reason: "spam",
			note: "",
		})

		await deleteMember()

		expect(await fixture.listTexts()).toEqual([])
		expect(await server.listWhere(inboxEntriesCollection, "threadId", fixture.threadId)).toEqual([])
		expect(await server.listWhere(chatReportsCollection, "schoolId", fixture.school.id)).toEqual([])
	})
})
