import { screen } from "@testing-library/react-native"
import { createChatFixture } from "../support/chat"
import { fillField, pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

async function sendMessageOffline() {
	const fixture = await createChatFixture(server)
	const { setConnected } = await renderApp({ user: fixture.parent, path: "chat" })
	await screen.findByText("Huda Mansour")
	await setConnected(false)
	await pressButton(/Huda Mansour/)
	await fillField("Message", "See you tomorrow")
	await pressButton("Send")
	return { fixture, setConnected }
}

describe("acceptance check 10: sending a chat message offline", () => {
	it("marks the message as queued", async () => {
		const { fixture } = await sendMessageOffline()

		expect(await screen.findByLabelText(/^See you tomorrow, .*Queued$/)).toBeVisible()
		expect(await fixture.listTexts()).toEqual([])
	})

	it("marks the message as sent after reconnecting", async () => {
		const { fixture, setConnected } = await sendMessageOffline()

		await setConnected(true)

		expect(await screen.findByLabelText(/^See you tomorrow, .*Sent$/)).toBeVisible()
		expect(await fixture.listTexts()).toEqual(["See you tomorrow"])
	})
})
