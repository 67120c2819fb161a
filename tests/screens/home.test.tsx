import { getLocalDate, PERMISSIONS } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { createTestChild, createTestFamily, createTestSchool, createTestStaff } from "../support/builders"
import { pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { getMiddayTimeZone } from "../support/timeZones"

const server = connectAppServer()

function getTabLabels() {
	return screen.getAllByRole("tab").map((tab) => tab.props.accessibilityLabel)
}

describe("the dashboard", () => {
	it("shows the wallet of the child chosen in the photo strip", async () => {
		const fixture = await createTestFamily(server)
		await createTestChild(server, fixture, { name: "Omar Haddad", walletMinor: 4650 })
		await renderApp({ user: fixture.parent })

		await pressRole("radio", "Omar Haddad")

		expect(await screen.findByRole("button", { name: "Wallet: SAR 46.50" })).toBeOnTheScreen()
	})

	it("shows a birthday card on the child's birthday", async () => {
		const school = await createTestSchool(server, { timeZone: getMiddayTimeZone() })
		const today = getLocalDate(new Date(), school.timeZone)
		const { parent } = await createTestFamily(server, {
			school,
			child: { birthDate: `2016${today.slice(4)}` },
		})

		await renderApp({ user: parent })

		expect(await screen.findByText("Happy birthday, Layla!")).toBeOnTheScreen()
	})

	it("says why a school feature waits while the enrollment is pending", async () => {
		const { parent } = await createTestFamily(server, { child: { enrollmentStatus: "pending" } })
		await renderApp({ user: parent })

		await pressButton("Library")

		expect(await screen.findByText("Waiting for the school")).toBeOnTheScreen()
	})

	it("renders cached data on a warm start while the server does not respond", async () => {
		const { parent } = await createTestFamily(server, { child: { walletMinor: 4650 } })
		await renderApp({ user: parent })
		await screen.findByText("SAR 46.50")

		await renderApp({
			user: parent,
			prepareServices: ({ backend }) =>
				Object.assign(backend, { subscribeToQuery: () => jest.fn(), subscribeToDocument: () => jest.fn() }),
		})

		expect(screen.getByText("SAR 46.50")).toBeOnTheScreen()
	})
})

describe("the tab bar", () => {
	it.each([
		["parent", ["Tasks", "Wallet", "Home", "Chat", "Settings"]],
		["child", ["Rewards", "Wallet", "Today", "School", "Me"]],
	] as const)("of a %s holds %j", async (role, expectedLabels) => {
		const fixture = await createTestFamily(server)

		await renderApp({ user: fixture[role] })

		expect(getTabLabels()).toEqual(expectedLabels)
	})

	it("of staff with every permission holds five tabs around Home", async () => {
		const staff = await createTestStaff(server, await createTestSchool(server), [...PERMISSIONS])

		await renderApp({ user: staff })

		expect(getTabLabels()).toEqual(["Class", "Sales", "Home", "Dismissal", "Settings"])
	})
})
