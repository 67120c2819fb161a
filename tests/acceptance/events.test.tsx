import { screen } from "@testing-library/react-native"
import { createTestFamily } from "../support/builders"
import { createRegistrationFixture } from "../support/events"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("acceptance check 11: registering for an event at capacity", () => {
	it("shows Event full", async () => {
		const { school } = await createRegistrationFixture(server, { capacity: 1 })
		const { parent } = await createTestFamily(server, { school })
		await renderApp({ user: parent, path: "events" })

		await pressButton("Register for Science fair")

		expect(await screen.findByRole("heading", { name: "Event full" })).toBeOnTheScreen()
	})
})
