import { eventsCollection, virtualClassesCollection } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"
import { createTestSchool, createTestStaff } from "../support/builders"
import {
	createClassFixture,
	createEventFixture,
	createRegistrationFixture,
	getTomorrow,
} from "../support/events"
import { fillField, pickDate, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("virtual classes", () => {
	async function submitNewClass(meetingUrl: string) {
		const teacher = await createTestStaff(server, await createTestSchool(server), ["teacher"])
		await renderApp({ user: teacher, path: "classes" })
		await pressButton("Schedule a class")
		await fillField("Title", "Reading circle")
		await pickDate("Date", getTomorrow(server))
		await fillField("Meeting link", meetingUrl)
		await pressButton("Schedule class")
	}

	it("lists a class that the teacher schedules", async () => {
		await submitNewClass("https://meet.example.com/4b")

		expect(await screen.findByRole("button", { name: "Edit Reading circle" })).toBeVisible()
	})

	it("shows an error beside a link that is not HTTPS", async () => {
		await submitNewClass("http://meet.example.com/4b")

		expect(await screen.findByText("Paste a link that starts with https://")).toBeVisible()
	})

	it("shows a class's new title after an edit", async () => {
		const { teacher } = await createClassFixture(server)
		await renderApp({ user: teacher, path: "classes" })
		await pressButton("Edit Fractions")
		await fillField("Title", "Decimals")

		await pressButton("Save")

		expect(await screen.findByRole("button", { name: "Edit Decimals" })).toBeVisible()
	})

	it("updates an unedited field of the edit form when the class changes", async () => {
		const { teacher, classId } = await createClassFixture(server)
		await renderApp({ user: teacher, path: "classes" })
		await pressButton("Edit Fractions")
		await screen.findByDisplayValue("Fractions")

		await server.updateDocument(virtualClassesCollection, classId, { title: "Decimals" })

		expect(await screen.findByDisplayValue("Decimals")).toBeVisible()
	})

	it("moves the end time when the start time changes", async () => {
		const { teacher } = await createClassFixture(server)
		await renderApp({ user: teacher, path: "classes" })
		await pressButton("Edit Fractions")

		await pickDate("Starts", "18:30")

		expect(await screen.findByText(/^7:30\spm$/)).toBeVisible()
	})

	it("marks a class that the teacher cancels", async () => {
		const { teacher } = await createClassFixture(server)
		await renderApp({ user: teacher, path: "classes" })
		await pressButton("Cancel Fractions")

		await pressButton("Cancel class")

		expect(await screen.findByText("Cancelled")).toBeVisible()
	})

	it("opens the school's link when a child joins", async () => {
		const { child, classId } = await createClassFixture(server)
		await server.updateDocument(virtualClassesCollection, classId, {
			startsAt: server.clock.getNow().toISOString(),
		})
		const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true)
		await renderApp({ user: child, path: "classes" })

		await pressButton("Join Fractions")

		await waitFor(() => expect(openUrl).toHaveBeenCalledWith("https://meet.example.com/4b"))
	})
})

describe("a family's events", () => {
	it("registers two children at once", async () => {
		const { parent } = await createEventFixture(server)
		await renderApp({ user: parent, path: "events" })
		await pressButton("Register for Science fair")
		await pressRole("checkbox", "Omar Haddad")

		await pressButton("Confirm registration")

		expect(await screen.findByText("Going: Layla, Omar")).toBeVisible()
	})

	it("shows Event full when the last seat is taken while the sheet is open", async () => {
		const { parent, eventId } = await createEventFixture(server)
		await renderApp({ user: parent, path: "events" })
		await pressButton("Register for Science fair")
		await server.updateDocument(eventsCollection, eventId, { registeredCount: 10 })

		await pressButton("Confirm registration")

		expect(await screen.findByRole("heading", { name: "Event full" })).toBeOnTheScreen()
	})

	it("frees the seat of a cancelled registration", async () => {
		const { parent, eventId } = await createRegistrationFixture(server)
		await renderApp({ user: parent, path: `events/${eventId}` })
		await pressButton("Cancel Layla’s registration")

		await pressButton("Cancel registration")

		expect(await screen.findByText("10 seats left")).toBeVisible()
	})

	it("tells a registered child that they are going", async () => {
		const { child } = await createRegistrationFixture(server)

		await renderApp({ user: child, path: "events" })

		expect(await screen.findByText("You’re going!")).toBeVisible()
	})
})

describe("an administrator's events", () => {
	it("publishes an event whose seats are typed in Arabic-Indic digits", async () => {
		const admin = await createTestStaff(server, await createTestSchool(server), ["admin"])
		await renderApp({ user: admin, path: "events" })
		await pressButton("New event")
		await fillField("Title", "Sports day")
		await pickDate("Date", getTomorrow(server))
		await fillField("Location", "Main field")
		await fillField("Seats", "٤٠")

		await pressButton("Publish event")

		expect(await screen.findByText("0 of 40 seats taken")).toBeVisible()
	})

	it("shows the new capacity after an edit", async () => {
		const { admin, eventId } = await createRegistrationFixture(server)
		await renderApp({ user: admin, path: `events/${eventId}` })
		await pressButton("Edit event")
		await fillField("Seats", "25")

		await pressButton("Save")

		expect(await screen.findByText("1 of 25 seats taken")).toBeVisible()
	})

	it("lists the registered children", async () => {
		const { admin, eventId } = await createRegistrationFixture(server)

		await renderApp({ user: admin, path: `events/${eventId}` })

		expect(await screen.findByText("Layla Haddad")).toBeVisible()
	})
})
