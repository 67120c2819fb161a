import { DEEP_LINK_PREFIX } from "@najma/domain"
import { screen, waitFor } from "@testing-library/react-native"
import type { SentPush } from "../../dev/fakes/server/fakePushSender"
import { tapCard } from "../support/cardReader"
import { pressButton } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { CARD_NUMBER, createTestStore } from "../support/store"

const server = connectAppServer()

/** Sells one juice in the clerk's app, with two taps after the card, and returns the push that the parent gets. */
async function sellJuiceAndWaitForPush() {
	const { clerk, parent } = await createTestStore(server)
	const { services } = await renderApp({ user: clerk, path: "sales" })
	await tapCard(services, CARD_NUMBER)
	await pressButton(/^Apple juice/)
	await pressButton("Charge Layla")

	const push = await waitFor(async () => {
		const pushes = (await services.backend.invokeCallable("listSentPushes", {
			userId: parent.id,
		})) as SentPush[]
		expect(pushes).toHaveLength(1)
		return pushes[0]!
	})
	return { parent, push }
}

describe("acceptance check 5: staff record an NFC sale of 3.50", () => {
	it("sends the parent a push", async () => {
		const { push } = await sellJuiceAndWaitForPush()

		expect(push).toMatchObject({ title: "Layla made a purchase at school", body: "Apple juice · SAR 3.50" })
	})

	it("opens an order detail with channel NFC and the items from that push", async () => {
		const { parent, push } = await sellJuiceAndWaitForPush()

		await renderApp({ user: parent, path: push.deepLink.replace(DEEP_LINK_PREFIX, "") })

		expect(await screen.findByText("NFC")).toBeOnTheScreen()
		expect(screen.getByText("Apple juice")).toBeOnTheScreen()
		expect(screen.getByText("1 × SAR 3.50")).toBeOnTheScreen()
	})
})
