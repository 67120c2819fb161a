import { act, screen } from "@testing-library/react-native"
import { disableNetwork, getFirestore } from "firebase/firestore"
import { createTestFamily, createTestStaff } from "../support/builders"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

async function createAnnouncementList() {
	const { school, parent } = await createTestFamily(server)
	const teacher = await createTestStaff(server, school, ["teacher"])
	await server.callFunction(teacher, "postAnnouncement", {
		requestId: "trip",
		audience: "4B",
		title: "Museum trip",
		body: "Bring a hat.",
	})
	return { user: parent, path: "announcements" }
}

describe("a cold start with no network", () => {
	it("shows a list's saved rows", async () => {
		const options = await createAnnouncementList()
		await renderApp(options)
		await screen.findByText("Grade 4B")

		await renderApp({ ...options, isOffline: true })

		expect(await screen.findByText("Museum trip")).toBeOnTheScreen()
	})

	it("says that a list with nothing saved needs a connection", async () => {
		const options = await createAnnouncementList()
		await renderApp({ user: options.user })

		await renderApp({ ...options, isOffline: true })

		expect(await screen.findByText("This will load as soon as you’re connected.")).toBeOnTheScreen()
	})
})

describe("the Offline banner", () => {
	it("is absent at launch", async () => {
		await renderApp(await createAnnouncementList())

		expect(screen.queryByText("Offline")).toBeNull()
	})

	it("shows when the network drops", async () => {
		const { setConnected } = await renderApp(await createAnnouncementList())

		await setConnected(false)

		expect(screen.getByText("Offline")).toBeOnTheScreen()
	})

	it("shows when the network is up and Firestore is unreachable", async () => {
		const { services } = await renderApp(await createAnnouncementList())

		await act(() => disableNetwork(getFirestore(services.auth.app)))

		expect(await screen.findByText("Offline")).toBeOnTheScreen()
	})
})

describe("a list whose request fails", () => {
	async function renderFailedList() {
		return renderApp({
			...(await createAnnouncementList()),
			prepareServices: ({ networkMonitor }) => networkMonitor.setReadFault("error"),
		})
	}

	it("shows an error rather than its empty state", async () => {
		await renderFailedList()

		expect(await screen.findByText("That didn’t load")).toBeOnTheScreen()
		expect(screen.queryByText("No announcements yet")).toBeNull()
	})

	it("loads on Retry", async () => {
		const { services } = await renderFailedList()
		await screen.findByText("That didn’t load")
		services.networkMonitor.setReadFault(null)

		await pressButton("Retry")

		expect(await screen.findByText("Grade 4B")).toBeOnTheScreen()
	})
})
