import { pickupGroupsCollection } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { fillField, pressButton } from "../support/interactions"
import { createActivePickup } from "../support/pickups"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("acceptance check 6: adding a sibling to a pickup", () => {
	it("shows two children with the status unchanged", async () => {
		const { parent, groupId } = await createActivePickup(server)
		await server.callFunction(parent, "advancePickup", { groupId, status: "nearby" })
		await renderApp({ user: parent, path: "pickup" })

		await pressButton("Add sibling")
		await pressButton("Add Omar Haddad")

		expect(await screen.findByText("Layla, Omar")).toBeVisible()
		expect(screen.getByLabelText("Pickup status: Nearby")).toBeVisible()
	})
})

describe("acceptance check 7: confirming a handover", () => {
	async function submitCode(officer: { id: string }, handoverCode: string) {
		await renderApp({ user: officer, path: "dismissal" })
		await pressButton(/Layla Haddad/)
		await fillField("Handover code", handoverCode)
		await pressButton("Confirm handover")
	}

	it("rejects the wrong code", async () => {
		const { officer, wrongCode, groupId } = await createActivePickup(server)

		await submitCode(officer, wrongCode)

		expect(await screen.findByText("Wrong code. Attempts left: 4")).toBeVisible()
		expect((await server.database.get(pickupGroupsCollection, groupId)).status).toBe("started")
	})

	it("sets handed_over with the right code", async () => {
		const { officer, handover, groupId } = await createActivePickup(server)

		await submitCode(officer, handover.handoverCode)

		expect(await screen.findByText("Safely handed over")).toBeVisible()
		expect((await server.database.get(pickupGroupsCollection, groupId)).status).toBe("handed_over")
	})

	it("notifies the parent", async () => {
		const { parent, officer, handover } = await createActivePickup(server)
		await server.callFunction(officer, "confirmHandover", handover)

		await renderApp({ user: parent, path: "notifications" })

		expect(await screen.findByRole("button", { name: /Handed over: Layla/ })).toBeVisible()
	})
})
