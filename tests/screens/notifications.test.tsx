import { devicesCollection } from "@najma/domain"
import { act, screen, waitFor, waitForElementToBeRemoved } from "@testing-library/react-native"
import { signOut } from "firebase/auth"
import {
	createEmptyTestFamily,
	createTestChild,
	createTestFamily,
	createTestStaff,
} from "../support/builders"
import { fillField, pressButton } from "../support/interactions"
import { createTestNotification } from "../support/notifications"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("the notification feed", () => {
	it("follows the current language", async () => {
		const { parent } = await createTestFamily(server)
		await createTestNotification(server, parent)

		await renderApp({ user: parent, path: "notifications", language: "ar" })

		expect(await screen.findByText("رحلة المتحف")).toBeOnTheScreen()
	})

	it("opens an item's screen with its child selected", async () => {
		const fixture = await createTestFamily(server)
		const sibling = await createTestChild(server, fixture, { name: "Omar Haddad" })
		await createTestNotification(server, fixture.parent, {
			deepLink: `najma://announcements?child=${sibling.id}`,
		})
		await renderApp({ user: fixture.parent, path: "notifications" })

		await pressButton(/Museum trip/)

		expect(await screen.findByRole("radio", { name: "Omar" })).toBeChecked()
	})

	it("marks everything read in one tap", async () => {
		const { parent } = await createTestFamily(server)
		await createTestNotification(server, parent)
		await renderApp({ user: parent, path: "notifications" })
		await screen.findByLabelText("Unread")

		await pressButton("Mark all read")

		await waitFor(() => expect(screen.queryByLabelText("Unread")).not.toBeOnTheScreen())
	})

	it("registers the phone once the user turns pushes on", async () => {
		const { parent } = await createTestFamily(server)
		await renderApp({ user: parent, path: "notifications" })

		await pressButton("Turn on")

		await waitFor(async () =>
			expect(await server.listWhere(devicesCollection, "userId", parent.id)).toHaveLength(1),
		)
	})
})

describe("the banner", () => {
	it("shows a notification that arrives while the app is open", async () => {
		const { parent } = await createTestFamily(server)
		await createTestNotification(server, parent, { title: { en: "Earlier", ar: "سابق" } })
		await renderApp({ user: parent })
		await screen.findByRole("button", { name: "Notifications, 1 new" })

		await createTestNotification(server, parent)

		expect(await screen.findByText("Museum trip")).toBeOnTheScreen()
	})

	it("shows a push that arrives while the app is open", async () => {
		const { parent } = await createTestFamily(server)
		const { services } = await renderApp({ user: parent, path: "announcements" })
		await screen.findByText("No announcements yet")

		act(() =>
			services.pushGateway.receivePush({
				title: "Card purchase",
				body: "Apple juice",
				deepLink: "najma://wallet",
			}),
		)

		expect(await screen.findByText("Card purchase")).toBeOnTheScreen()
	})
})

describe("a sheet that a tapped push hides", () => {
	it("returns with its input when the user goes back", async () => {
		const { parent } = await createEmptyTestFamily(server)
		const { services } = await renderApp({ user: parent, path: "guardians" })
		await pressButton("Invite a guardian")
		await fillField("Guardian’s email", "nadia@example.com")
		act(() => services.pushGateway.tapPush("najma://notifications"))
		await waitForElementToBeRemoved(() => screen.queryByLabelText("Guardian’s email"))

		await pressButton("Back")

		expect(await screen.findByDisplayValue("nadia@example.com")).toBeOnTheScreen()
	})
})

describe("signing out offline", () => {
	it("invalidates the push token again when the network returns", async () => {
		const { parent } = await createEmptyTestFamily(server)
		const { services, setConnected } = await renderApp({ user: parent })
		await setConnected(false)
		await act(() => signOut(services.auth))
		await screen.findByRole("button", { name: "Create an account" })
		const unregisterDevice = jest.spyOn(services.pushGateway, "unregister")

		await setConnected(true)

		expect(unregisterDevice).toHaveBeenCalledTimes(1)
	})
})

describe("a link that launches the app", () => {
	it.each([
		["announcements/deleted", "No longer available"],
		["unknown/screen", "This is no longer available."],
	])("says that %s is stale", async (path, expectedText) => {
		const { parent } = await createTestFamily(server)

		await renderApp({ user: parent, path })

		expect(await screen.findByText(expectedText)).toBeOnTheScreen()
	})
})

describe("an announcement", () => {
	it("reaches the grade's families when a teacher posts it", async () => {
		const { school, parent } = await createTestFamily(server)
		await renderApp({ user: await createTestStaff(server, school, ["teacher"]), path: "announcements/new" })
		await fillField("Title", "Sports day")
		await fillField("Message", "Wear trainers.")

		await pressButton("Post")

		await waitFor(async () =>
			expect(await server.listNotifications(parent)).toMatchObject([{ title: { en: "Sports day" } }]),
		)
	})

	it("asks before a draft is discarded", async () => {
		const { school } = await createTestFamily(server)
		await renderApp({ user: await createTestStaff(server, school, ["teacher"]), path: "announcements/new" })
		await fillField("Title", "Sports day")

		await pressButton("Back")

		expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen()
	})
})
