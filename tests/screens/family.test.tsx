import {
	AppError,
	childrenCollection,
	formatCode,
	loginCodesCollection,
	queryFamilyChildren,
	queryFamilyInvitations,
} from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import { Linking } from "react-native"
import { createAccountStorage } from "../../src/services/accountStorage"
import { loadOutbox } from "../../src/stores/outbox"
import { createEmptyTestFamily, createTestFamily } from "../support/builders"
import { createJoinableSchool, inviteTestGuardian } from "../support/familyBuilders"
import { fillField, pickDate, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("adding the first child", () => {
	async function renderFilledForm() {
		const [{ family, parent }, { joinCode }] = await Promise.all([
			createEmptyTestFamily(server),
			createJoinableSchool(server),
		])
		const { services } = await renderApp({ user: parent })
		await pressButton("Add a child")
		await fillField("Child’s full name", "Omar Haddad")
		await pickDate("Birth date", "2019-02-03")
		await fillField("School join code", joinCode.toLowerCase())
		await pressRole("radio", "5A")
		await pressButton("Add a photo")
		await pressButton("Choose from library")
		await screen.findByText("Change photo")
		return { family, services }
	}

	it("saves what the parent entered", async () => {
		const { family } = await renderFilledForm()

		await pressButton("Add child")

		await screen.findByText(/Omar is added/)
		expect(await server.database.list(queryFamilyChildren(family.id))).toMatchObject([
			{
				name: "Omar Haddad",
				birthDate: "2019-02-03",
				grade: "5A",
				photoUrl: expect.stringContaining("childPhoto"),
			},
		])
	})

	it("fills in the same school for the next child", async () => {
		await renderFilledForm()
		await pressButton("Add child")
		await screen.findByText(/Omar is added/)

		await pressRole("tab", "Settings")
		await pressButton("Add a child")

		expect(await screen.findByRole("radio", { name: "5A" })).not.toBeChecked()
	})

	it("can be sent again after the photo fails to upload", async () => {
		const { services } = await renderFilledForm()
		jest.spyOn(services.mediaStore, "upload").mockRejectedValueOnce(new AppError("network", "timeout"))
		await pressButton("Add child")
		await screen.findByText(/The photo didn’t upload/)

		await pressButton("Add child")

		expect(await screen.findByText(/Omar is added/)).toBeOnTheScreen()
	})
})

describe("a child's page", () => {
	it("shows the sign-in code that the server issued", async () => {
		const { parent, child } = await createTestFamily(server)
		await renderApp({ user: parent, path: `children/${child.id}` })

		await pressButton("Get a sign-in code")

		const codeElement = await screen.findByLabelText(/^Sign-in code/)
		const { loginCode } = await server.database.get(loginCodesCollection, child.id)
		expect(codeElement).toHaveAccessibleName(`Sign-in code: ${[...loginCode].join(" ")}`)
	})

	it("lets the owner allow a waiting sign-in", async () => {
		const { parent, child } = await createTestFamily(server)
		await server.callFunction(parent, "issueLoginCode", { childId: child.id })
		await server.updateDocument(loginCodesCollection, child.id, { status: "awaitingOwner" })
		await renderApp({ user: parent, path: `children/${child.id}` })

		await pressButton("Allow")

		expect(await screen.findByText("Signing Layla in…")).toBeVisible()
	})

	it("offers a guardian none of the owner's actions", async () => {
		const { guardian, child } = await createTestFamily(server)

		await renderApp({ user: guardian, path: `children/${child.id}` })

		await screen.findByText("Birth date")
		expect(screen.queryByRole("button", { name: /Edit|sign-in code|Change school|Remove/ })).toBeNull()
	})

	it("sends a corrected request after a decline", async () => {
		const { parent, child } = await createTestFamily(server, { child: { enrollmentStatus: "declined" } })
		await renderApp({ user: parent, path: `children/${child.id}` })
		await pressButton("Correct the request")
		await pressRole("radio", "5A")

		await pressButton("Send request again")

		await screen.findByText("Request sent to the school")
		expect(await server.database.get(childrenCollection, child.id)).toMatchObject({
			enrollmentStatus: "pending",
			grade: "5A",
		})
	})

	it("offers the correction on a school feature after a decline", async () => {
		const { parent } = await createTestFamily(server, { child: { enrollmentStatus: "declined" } })
		await renderApp({ user: parent, path: "library" })

		await pressButton("Correct the request")

		expect(await screen.findByRole("button", { name: "Send request again" })).toBeVisible()
	})

	it("removes the child after a confirmation", async () => {
		const { family, parent, child } = await createTestFamily(server)
		await renderApp({ user: parent, path: `children/${child.id}` })
		await pressButton(/Remove Layla/)
		await screen.findByText("Remove Layla for good?")

		await pressButton("Remove Layla")

		await screen.findByRole("heading", { name: "Settings" })
		expect(await server.database.list(queryFamilyChildren(family.id))).toEqual([])
	})
})

describe("guardians", () => {
	it("opens the mail app with the invitation's code", async () => {
		const { family, parent } = await createEmptyTestFamily(server)
		const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true)
		await renderApp({ user: parent, path: "guardians" })
		await pressButton("Invite a guardian")
		await fillField("Guardian’s email", "nadia@example.com")
		await pressButton("Create invitation")

		await pressButton("Send by email")

		const [invitation] = await server.database.list(queryFamilyInvitations(family.id))
		const mailUrl = decodeURIComponent(openUrl.mock.lastCall![0])
		expect(mailUrl).toMatch(/^mailto:nadia@example\.com\?/)
		expect(mailUrl).toContain(formatCode(invitation!.code))
	})

	it("closes an invitation's sheet once its code is used", async () => {
		const [{ parent }, { parent: invitee }] = await Promise.all([
			createEmptyTestFamily(server),
			createEmptyTestFamily(server),
		])
		const { code } = await inviteTestGuardian(server, parent, invitee.email)
		await renderApp({ user: parent, path: "guardians" })
		await pressButton(invitee.email!)
		await screen.findByText("Send by email")

		await server.callFunction(invitee, "acceptInvitation", { code })

		await waitFor(() => expect(screen.queryByText("Send by email")).not.toBeOnTheScreen())
	})

	it("shows the family's child after an invitation is accepted", async () => {
		const [{ parent }, { parent: invitee }] = await Promise.all([
			createTestFamily(server),
			createEmptyTestFamily(server),
		])
		const { code } = await inviteTestGuardian(server, parent, invitee.email)
		await renderApp({ user: invitee })
		await pressButton("I was invited as a guardian")
		await fillField("Invitation code", code.toLowerCase())

		await pressButton("Join the family")

		expect(await screen.findAllByText(/Layla/)).not.toHaveLength(0)
	})

	it("empties a removed guardian's dashboard at once", async () => {
		const { parent, guardian } = await createTestFamily(server)
		await renderApp({ user: guardian })
		await screen.findAllByText(/Layla/)

		await server.callFunction(parent, "removeGuardian", { guardianId: guardian.id })

		expect(await screen.findByText("Add your first child")).toBeVisible()
	})
})

describe("settings", () => {
	it("asks an adult to verify an unverified email", async () => {
		const { parent } = await createEmptyTestFamily(server)
		await server.auth.updateUser(parent.id, { emailVerified: false })

		await renderApp({ user: parent, path: "settings" })

		expect(await screen.findByText(/Open the link we sent to/)).toBeVisible()
	})

	it("warns that signing out deletes an unsent item", async () => {
		const { parent } = await createEmptyTestFamily(server)
		const outbox = await loadOutbox(createAccountStorage(parent.id), server.clock.getNow)
		await outbox.enqueueItem({ id: "item", operation: "refreshClaims", input: {} })
		await outbox.updateItem("item", { error: { code: "unexpected", details: {} } })
		await renderApp({ user: parent, path: "settings" })

		await pressButton("Sign out")

		expect(
			await screen.findByText("1 message or task hasn’t been sent yet. Signing out deletes it."),
		).toBeOnTheScreen()
	})
})
