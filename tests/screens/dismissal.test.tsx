import { encodeHandoverQr, handoverCodesCollection, pickupPositionsCollection } from "@najma/domain"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, screen, waitFor } from "@testing-library/react-native"
import { getPointNorthOf } from "../support/coordinates"
import { fillField, pressButton } from "../support/interactions"
import { createActivePickup, createPickupFamily, startTestPickup, submitWrongCodes } from "../support/pickups"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("the family's pickup", () => {
	it("starts for all siblings in 2 taps from home", async () => {
		const { parent } = await createPickupFamily(server)
		await renderApp({ user: parent })

		await pressButton("Pickup")
		await pressButton("Start pickup")

		expect(await screen.findByText("Layla, Omar")).toBeVisible()
	})

	it("becomes nearby on the home screen when the picker enters the outer geofence", async () => {
		const { parent, school } = await createActivePickup(server)
		const { services } = await renderApp({ user: parent })

		act(() => services.locationProvider.setPosition(getPointNorthOf(school.location, 850)))

		expect(await screen.findByLabelText("Pickup: Nearby")).toBeVisible()
	})

	it("resumes sending the position when the app starts", async () => {
		const { parent, groupId } = await createActivePickup(server)

		await renderApp({
			user: parent,
			prepareServices: ({ locationProvider }) =>
				locationProvider.setPosition({ latitude: 24.6, longitude: 46.5 }),
		})

		await waitFor(async () =>
			expect(await server.database.get(pickupPositionsCollection, groupId)).toMatchObject({
				lastLat: 24.6,
				lastLng: 46.5,
			}),
		)
	})

	it("stops watching the position after the handover", async () => {
		const { parent, officer, handover } = await createActivePickup(server)
		const stopWatching = jest.fn()
		await renderApp({
			user: parent,
			path: "pickup",
			prepareServices: ({ locationProvider }) =>
				jest.spyOn(locationProvider, "watchPosition").mockReturnValue(stopWatching),
		})
		await screen.findByText("Show this at the gate")

		await server.callFunction(officer, "confirmHandover", handover)

		await screen.findByText("Safely handed over")
		await waitFor(() => expect(stopWatching).toHaveBeenCalledTimes(1))
	})

	it("shows another adult the picker's distance", async () => {
		const { parent, school, groupId } = await createActivePickup(server, "guardian")
		const { latitude, longitude } = getPointNorthOf(school.location, 2400)
		await renderApp({ user: parent, path: "pickup" })

		await server.updateDocument(pickupPositionsCollection, groupId, {
			lastLat: latitude,
			lastLng: longitude,
			updatedAt: server.clock.getNow().toISOString(),
		})

		expect(await screen.findByText("2.4 km away")).toBeVisible()
	})

	it("reports arrival manually with neither location nor map", async () => {
		const { parent } = await createActivePickup(server)
		await renderApp({
			user: parent,
			path: "pickup",
			prepareServices({ locationProvider, dismissalSimulator }) {
				locationProvider.setErrorCode("location-denied")
				dismissalSimulator.setFaults({ isMapFailing: true })
			},
		})
		await screen.findByText(/Najma can’t see your location/)

		await pressButton("I’ve arrived")

		expect(await screen.findByLabelText("Pickup status: Arrived")).toBeVisible()
	})

	it("shows the code after a restart offline", async () => {
		const { parent, groupId } = await createActivePickup(server)
		await server.updateDocument(handoverCodesCollection, groupId, { handoverCode: "048213" })
		await renderApp({ user: parent })
		await waitFor(async () =>
			expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('"048213"'),
		)

		await renderApp({ user: parent, path: "pickup", isOffline: true })

		expect(await screen.findByLabelText("Handover code 0 4 8 2 1 3")).toBeVisible()
	})

	it("replaces a locked code on request", async () => {
		const fixture = await createActivePickup(server)
		await submitWrongCodes(server, fixture, 5)
		await renderApp({ user: fixture.parent, path: "pickup" })

		await pressButton("Get a new code")

		expect(await screen.findByText("Show this at the gate")).toBeVisible()
	})
})

describe("the officer's queue", () => {
	async function scanText(officer: { id: string }, text: string) {
		const { services } = await renderApp({ user: officer, path: "dismissal/scan" })
		await screen.findByText(/Point the camera/)
		act(() => services.dismissalSimulator.scanText(text))
	}

	it("hands over with 1 tap after a scan", async () => {
		const { officer, handover } = await createActivePickup(server)
		await scanText(officer, encodeHandoverQr(handover))

		await pressButton("Confirm handover")

		expect(await screen.findByText("Safely handed over")).toBeVisible()
	})

	it("warns when a used code is scanned again", async () => {
		const { officer, handover } = await createActivePickup(server)
		await server.callFunction(officer, "confirmHandover", handover)

		await scanText(officer, encodeHandoverQr(handover))

		expect(await screen.findByText("Already handed over")).toBeVisible()
	})

	it("refuses the handover when a sibling is added during confirmation", async () => {
		const { parent, sibling, officer, handover, groupId } = await createActivePickup(server)
		await scanText(officer, encodeHandoverQr(handover))
		await screen.findByText("Layla Haddad")
		await server.callFunction(parent, "addPickupSibling", { groupId, childId: sibling.id })
		await screen.findByText("Omar Haddad")

		await pressButton("Confirm handover")

		expect(await screen.findByText(/The children in this pickup just changed/)).toBeVisible()
	})

	it("removes the locked notice when the picker renews the code", async () => {
		const fixture = await createActivePickup(server)
		const { parent, officer, groupId, wrongCode } = fixture
		await submitWrongCodes(server, fixture, 4)
		await scanText(officer, encodeHandoverQr({ groupId, handoverCode: wrongCode }))
		await pressButton("Confirm handover")
		await screen.findByText(/This code is locked/)

		await server.callFunction(parent, "renewHandoverCode", { groupId })

		await waitFor(() => expect(screen.queryByText(/This code is locked/)).not.toBeOnTheScreen())
	})

	it("narrows to the groups that match a search", async () => {
		const { guardian, sibling, officer } = await createActivePickup(server)
		await startTestPickup(server, guardian, [sibling])
		await renderApp({ user: officer, path: "dismissal" })
		await screen.findByText("Layla Haddad")

		await fillField("Search by child, adult or grade", "karim")

		expect(screen.getAllByText(/(Layla|Omar) Haddad/).map(({ props }) => props.children)).toEqual([
			"Omar Haddad",
		])
	})
})
