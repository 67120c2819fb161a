import { childrenCollection, schoolsCollection, usersCollection } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { createTestAdult, createTestFamily, createTestStaff } from "../support/builders"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { createPendingEnrollment, createTestClass, issueTestJoinCode } from "../support/school"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

function createNewStaff() {
	return createTestAdult(server, { role: "staff", name: "Reem Al Qahtani" })
}

async function openLocationStep() {
	await pressButton("Register my school")
	await fillField("Name in English", "Al Bayan School")
	await fillField("Name in Arabic", "مدرسة البيان")
	await pressButton("Country")
	await pressRole("radio", "Kuwait")
	await pressButton("Next")
}

describe("registering a school", () => {
	it("saves the country's defaults with the current position", async () => {
		const staff = await createNewStaff()
		const { services } = await renderApp({ user: staff })
		services.locationProvider.setPosition({ latitude: 29.37, longitude: 47.98 })
		await openLocationStep()
		await pressButton("Use my current position")
		await screen.findByDisplayValue("29.37000")
		await pressButton("Next")

		await pressButton("Register school")

		await screen.findByRole("tab", { name: "Class" })
		const { schoolId } = await server.database.get(usersCollection, staff.id)
		expect(await server.database.get(schoolsCollection, schoolId!)).toMatchObject({
			currency: "KWD",
			timeZone: "Asia/Kuwait",
			weekendDays: [5, 6],
			location: { latitude: 29.37, longitude: 47.98 },
		})
	})

	it("shows the error of a typed coordinate beside its field", async () => {
		await renderApp({ user: await createNewStaff() })
		await openLocationStep()
		await fillField("Latitude", "٩٥")

		await pressButton("Next")

		expect(await screen.findByText("Enter 90 or less")).toBeVisible()
	})
})

describe("joining a school", () => {
	it("waits for approval after a valid code", async () => {
		const { admin } = await createTestClass(server)
		await renderApp({ user: await createNewStaff() })
		await pressButton("Join my school")
		await fillField("School join code", await issueTestJoinCode(server, admin))
		await pressButton("Find school")

		await pressButton("Ask to join")

		expect(await screen.findByRole("heading", { name: "Waiting for approval" })).toBeVisible()
	})

	it("opens the staff tabs as soon as an administrator approves", async () => {
		const { school, admin } = await createTestClass(server)
		const staff = await createTestStaff(server, school, [])
		await renderApp({ user: staff })

		await server.callFunction(admin, "setStaffAccess", {
			userId: staff.id,
			permissions: ["teacher"],
			grades: ["4B"],
		})

		expect(await screen.findByRole("tab", { name: "Class" })).toBeVisible()
	})
})

describe("staff", () => {
	it("approves a request with the chosen access", async () => {
		const { school, admin } = await createTestClass(server)
		await createTestStaff(server, school, [], { name: "Reem Al Qahtani" })
		await renderApp({ user: admin, path: "staff" })
		await pressButton(/Reem Al Qahtani/)
		await pressRole("checkbox", "Teacher")
		await pressRole("checkbox", "5A")

		await pressButton("Approve")

		expect(await screen.findByText("Teacher · 5A")).toBeVisible()
	})
})

describe("enrollment requests", () => {
	it("empties the list when the teacher confirms the last one", async () => {
		const { teacher } = await createPendingEnrollment(server)
		await renderApp({ user: teacher, path: "enrollments" })

		await pressButton("Confirm Layla Haddad")

		expect(await screen.findByRole("heading", { name: "No requests waiting" })).toBeVisible()
	})

	it("warns of a student with the same name and birth date", async () => {
		const { school, teacher } = await createPendingEnrollment(server)
		await createTestFamily(server, { school })

		await renderApp({ user: teacher, path: "enrollments" })

		expect(await screen.findByText(/same name and birth date is already enrolled/)).toBeVisible()
	})
})

describe("the Class tab", () => {
	it("keeps the selected grade across a tab change", async () => {
		const { admin } = await createTestClass(server)
		await renderApp({ user: admin, path: "class" })
		await pressRole("radio", "Grade 5A")

		await pressRole("tab", "Home")
		await pressRole("tab", "Class")

		expect(await screen.findByRole("radio", { name: "Grade 5A" })).toBeChecked()
	})

	it("opens a shortcut on the selected grade", async () => {
		const { admin } = await createTestClass(server)
		await renderApp({ user: admin, path: "class" })
		await pressRole("radio", "Grade 5A")

		await pressButton("Homework")
		await pressButton("New assignment")

		expect(await screen.findByRole("button", { name: "Post to Grade 5A" })).toBeVisible()
	})
})

describe("school settings", () => {
	it("lists the grades that the administrator adds", async () => {
		const { admin } = await createTestClass(server)
		await renderApp({ user: admin, path: "school/settings" })
		await pressButton(/^Grades/)
		await pressButton("Add grades")
		await fillField("Grade names", "١٠A، 1A")
		await pressButton("Add")
		await screen.findByRole("button", { name: "Remove grade 10A" })

		await pressButton("Save")

		expect(await screen.findByText("1A, 4B, 5A, 10A")).toBeVisible()
	})

	it("moves a student from the student page", async () => {
		const { admin, child } = await createTestClass(server)
		await renderApp({ user: admin, path: `students/${child.id}` })
		await pressButton("Move or withdraw")
		await pressButton("Move to another grade")
		await pressButton("New grade")
		await pressRole("radio", "Grade 5A")

		await pressButton("Move selected students")

		await screen.findByText("Moved to grade 5A")
		expect((await server.database.get(childrenCollection, child.id)).grade).toBe("5A")
	})
})
