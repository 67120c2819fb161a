import {
	addDays,
	AppError,
	cataloguesCollection,
	getLocalDate,
	getOrderableMealDates,
	getParentWalletId,
	mealOrdersCollection,
	parentWalletsCollection,
} from "@najma/domain"
import { fireEvent, screen } from "@testing-library/react-native"
import { tapCard } from "../support/cardReader"
import { fillField, findHeading, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"
import { CARD_NUMBER, createTestStore } from "../support/store"
import { getMiddayTimeZone } from "../support/timeZones"

const OFFLINE_MESSAGE = "You’re offline. Try this again when you’re connected."

const server = connectAppServer()

function createMiddayStore({ child, school }: Parameters<typeof createTestStore>[1] = {}) {
	return createTestStore(server, { child, school: { ...school, timeZone: getMiddayTimeZone() } })
}

describe("a parent", () => {
	it("approves a purchase that is over the limit", async () => {
		const store = await createMiddayStore()
		await store.sellItem("paints")
		await renderApp({ user: store.parent, path: "store" })
		await screen.findByText("Over today’s limit")

		await pressButton("Approve: Watercolour set")

		expect(await screen.findByText("SAR 18.00 of SAR 10.00 spent today")).toBeOnTheScreen()
	})

	it("cannot approve while offline", async () => {
		const store = await createMiddayStore()
		await store.sellItem("paints")
		const { setConnected } = await renderApp({ user: store.parent, path: "store" })
		await screen.findByText("Over today’s limit")
		await setConnected(false)

		await pressButton("Approve: Watercolour set")

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("orders lunch after covering the child's shortfall", async () => {
		const store = await createMiddayStore({ child: { walletMinor: 50 } })
		const { familyId, schoolId, currency } = store.child
		await server.setDocuments(parentWalletsCollection, [
			{ id: getParentWalletId(familyId, schoolId), familyId, schoolId, currency, balanceMinor: 1000 },
		])
		await renderApp({ user: store.parent, path: "store" })
		await pressButton("Add one: Falafel box")
		await pressButton(/^Order for/)

		await pressButton("Send SAR 3.00")

		expect(await screen.findByText("Ordered")).toBeOnTheScreen()
	})

	it("cancels a lunch order", async () => {
		const store = await createMiddayStore()
		const { mealOrderId } = await store.orderMeal(getOrderableMealDates(store.school, new Date())[1]!)
		await renderApp({ user: store.parent, path: `meals/${mealOrderId}` })
		await pressButton("Cancel order")

		await pressButton("Cancel and refund")

		expect(await screen.findByText("The money is back in the wallet.")).toBeOnTheScreen()
	})

	it("sees a dish flagged after saving an allergy", async () => {
		const { parent } = await createMiddayStore()
		await renderApp({ user: parent, path: "store" })
		await pressButton("Limit & allergies")
		await pressRole("checkbox", "Sesame")

		await pressButton("Save")

		expect(await screen.findByText("Has sesame")).toBeOnTheScreen()
	})

	it("freezes a lost card", async () => {
		const { parent } = await createMiddayStore()
		await renderApp({ user: parent, path: "store" })

		await pressButton("Freeze")

		expect(await screen.findByText("Card frozen")).toBeOnTheScreen()
	})
})

describe("a child", () => {
	it("asks a parent for an item that is over the limit", async () => {
		const { child } = await createMiddayStore()
		await renderApp({ user: child, path: "store" })
		await pressButton("Add one: Watercolour set")

		await pressButton("Ask a parent")

		expect(await screen.findByText(/Nothing is charged until it’s approved/)).toBeOnTheScreen()
	})
})

describe("a clerk", () => {
	it("reads the next card after a sale without a tap", async () => {
		const { clerk } = await createMiddayStore()
		const { services } = await renderApp({ user: clerk, path: "sales" })
		await tapCard(services, CARD_NUMBER)
		await pressButton(/^Apple juice/)
		await pressButton("Charge Layla")

		await tapCard(services, "FFFF0000")

		expect(await screen.findByText(/This card isn’t registered at this school/)).toBeOnTheScreen()
	})

	it("sells through a keyboard-mode reader on a phone without NFC", async () => {
		const { clerk } = await createMiddayStore()
		await renderApp({
			user: clerk,
			path: "sales",
			prepareServices: ({ cardReader }) =>
				jest.spyOn(cardReader, "readCard").mockRejectedValue(new AppError("nfc-unsupported", "no reader")),
		})
		await screen.findByText(/This phone can’t read cards/)
		await pressRole("tab", "Card reader")
		await fillField("Card number", "04:a2:5b:1c")

		fireEvent(screen.getByLabelText("Card number"), "submitEditing")

		expect(await screen.findByRole("button", { name: "Charge Layla" })).toBeOnTheScreen()
	})

	it("is told to hold a sale that is over the limit", async () => {
		const { clerk } = await createMiddayStore()
		await renderApp({ user: clerk, path: "sales" })
		await pressRole("tab", "By name")
		await pressButton(/Layla Haddad/)
		await pressButton(/^Watercolour set/)

		await pressButton("Charge Layla")

		expect(await screen.findByText("Don’t hand it over yet")).toBeOnTheScreen()
	})

	it("cannot charge while offline", async () => {
		const store = await createMiddayStore()
		const { services, setConnected } = await renderApp({ user: store.clerk, path: "sales" })
		await tapCard(services, CARD_NUMBER)
		await pressButton(/^Apple juice/)
		await setConnected(false)

		await pressButton("Charge Layla")

		expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen()
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("hands over a purchase that was paid in the app", async () => {
		const { clerk, child } = await createMiddayStore()
		await server.callFunction(child, "buyStoreItems", {
			requestId: "app",
			items: [{ itemId: "juice", qty: 1 }],
		})
		await renderApp({ user: clerk, path: "sales/uncollected" })

		await pressButton(/^Hand over: .*Layla Haddad/)

		expect(await screen.findByText("Nothing to hand over")).toBeOnTheScreen()
	})

	it("serves today's lunch", async () => {
		const store = await createMiddayStore({ school: { weekendDays: [] } })
		const today = getLocalDate(new Date(), store.school.timeZone)
		const { mealOrderId } = await store.orderMeal(addDays(today, 1))
		await server.updateDocument(mealOrdersCollection, mealOrderId, { date: today })
		await renderApp({ user: store.clerk, path: "sales/meals" })

		await pressButton(/^Serve/)

		expect(await screen.findByText("1 of 1 served")).toBeOnTheScreen()
	})

	it("refunds one of today's sales", async () => {
		const store = await createMiddayStore()
		await store.sellItem("juice")
		await renderApp({ user: store.clerk, path: "sales/today" })
		await pressButton(/Layla Haddad/)
		await pressButton("Refund")

		await pressButton("Cancel and refund")

		expect(await screen.findByText("The money is back in the wallet.")).toBeOnTheScreen()
	})

	it("adds a school's first store item", async () => {
		const { clerk, school } = await createMiddayStore()
		await server.database.deleteWhere(cataloguesCollection, "id", school.id)
		await renderApp({ user: clerk, path: "sales/items" })
		await pressButton("Add an item")
		await fillField("Name in English", "Pencil")
		await fillField("Price", "٢٫٥")

		await pressButton("Save")

		expect(await screen.findByRole("button", { name: /Pencil/ })).toHaveTextContent(/SAR 2\.50/)
	})

	it("returns to the list after deleting an edited item", async () => {
		const { clerk } = await createMiddayStore()
		await renderApp({ user: clerk, path: "sales/items" })
		await pressButton(/Apple juice/)
		await fillField("Price", "4")

		await pressButton("Delete")
		await screen.findByText("Delete Apple juice?")
		await pressButton("Delete")

		expect(await findHeading("Store items")).toBeVisible()
	})

	it("assigns the card that is tapped", async () => {
		const { clerk, child } = await createMiddayStore()
		const { services } = await renderApp({ user: clerk, path: `sales/cards/${child.id}` })

		await tapCard(services, "BEEF0001")

		await screen.findByText("Card assigned to Layla")
		expect(await server.callFunction(clerk, "findCardHolder", { cardNumber: "BEEF0001" })).toMatchObject({
			id: child.id,
		})
	})
})
