import {
	cataloguesCollection,
	mealOrdersCollection,
	parentWalletsCollection,
	purchasesCollection,
	studentsCollection,
} from "@najma/domain"
import { purchasesLifecycle } from "../../../functions/src/purchases/lifecycle"
import { leaveSchool } from "../../../functions/src/school/enrollment"
import { createTestChild } from "../../support/builders"
import { createTestServer } from "../../support/server"
import { CARD_NUMBER, createTestStore, JUICE } from "../../support/store"

const server = createTestServer()

function findCardHolder(clerk: { id: string }, cardNumber = CARD_NUMBER) {
	return server.callFunction(clerk, "findCardHolder", { cardNumber })
}

describe("cards", () => {
	it("finds the student who holds a card", async () => {
		const { clerk, child } = await createTestStore(server)
		expect(await findCardHolder(clerk)).toMatchObject({ id: child.id, name: "Layla Haddad" })
	})

	it("does not find another school's card", async () => {
		const [store, otherStore] = await Promise.all([createTestStore(server), createTestStore(server)])
		await server.callFunction(otherStore.clerk, "assignCard", {
			childId: otherStore.child.id,
			cardNumber: "BEEF0001",
		})
		await expect(findCardHolder(store.clerk, "BEEF0001")).rejects.toMatchObject({ code: "card-unknown" })
	})

	it("refuses to assign one card to two students", async () => {
		const store = await createTestStore(server)
		const sibling = await createTestChild(server, store, { name: "Omar Haddad" })
		await expect(
			server.callFunction(store.clerk, "assignCard", { childId: sibling.id, cardNumber: CARD_NUMBER }),
		).rejects.toMatchObject({ code: "card-already-assigned", details: { name: "Layla Haddad" } })
	})

	it.each(["BEEF0001", null])("disables the old card when %s is assigned", async (cardNumber) => {
		const { clerk, child } = await createTestStore(server)
		await server.callFunction(clerk, "assignCard", { childId: child.id, cardNumber })
		await expect(findCardHolder(clerk)).rejects.toMatchObject({ code: "card-unknown" })
	})

	it("accepts the replacement of a frozen card", async () => {
		const { clerk, parent, child } = await createTestStore(server)
		await server.callFunction(parent, "setCardFrozen", { childId: child.id, isFrozen: true })
		await server.callFunction(clerk, "assignCard", { childId: child.id, cardNumber: "BEEF0001" })
		expect(await findCardHolder(clerk, "BEEF0001")).toMatchObject({ id: child.id })
	})

	it("keeps a card frozen when the clerk assigns it again", async () => {
		const { clerk, parent, child } = await createTestStore(server)
		await server.callFunction(parent, "setCardFrozen", { childId: child.id, isFrozen: true })
		await server.callFunction(clerk, "assignCard", { childId: child.id, cardNumber: CARD_NUMBER })
		await expect(findCardHolder(clerk)).rejects.toMatchObject({ code: "card-frozen" })
	})
})

describe("updateStoreSettings", () => {
	it("copies the allergens to the student that staff read", async () => {
		const { parent, child } = await createTestStore(server)
		await server.callFunction(parent, "updateStoreSettings", {
			childId: child.id,
			dailyLimitMinor: 0,
			lowBalanceMinor: 0,
			allergens: ["milk"],
		})
		expect(await server.database.get(studentsCollection, child.id)).toMatchObject({ allergens: ["milk"] })
	})
})

describe("the catalogue", () => {
	it("prices later sales from an edited item", async () => {
		const store = await createTestStore(server)
		await server.callFunction(store.clerk, "saveCatalogueItem", {
			...JUICE,
			itemId: "juice",
			priceMinor: 400,
		})
		expect(await store.sellItem("juice")).toMatchObject({ totalMinor: 400 })
	})

	it("refunds the price that was paid after its item is removed", async () => {
		const store = await createTestStore(server)
		const sale = await store.sellItem("juice")
		await server.callFunction(store.clerk, "removeCatalogueItem", { itemId: "juice" })
		await server.callFunction(store.clerk, "refundPurchase", sale)
		expect(await store.getChild()).toMatchObject({ walletMinor: 5000 })
	})

	it("refuses item 201", async () => {
		const { clerk, school } = await createTestStore(server)
		const items = Array.from({ length: 200 }, (_, index) => ({ ...JUICE, id: `item${index}` }))
		await server.setDocuments(cataloguesCollection, [{ id: school.id, items }])
		await expect(
			server.callFunction(clerk, "saveCatalogueItem", { ...JUICE, itemId: "juice" }),
		).rejects.toMatchObject({ code: "catalogue-full" })
	})
})

describe("when the child leaves the school", () => {
	function withdrawChild(childId: string) {
		return server.database.runTransaction((transaction) => leaveSchool(transaction, childId))
	}

	it("returns the money of open orders to the parent wallet", async () => {
		const store = await createTestStore(server)
		await store.orderMeal("2027-03-10")
		await server.callFunction(store.child, "buyStoreItems", {
			requestId: "app",
			items: [{ itemId: "juice", qty: 1 }],
		})
		await withdrawChild(store.child.id)
		expect(await server.listWhere(parentWalletsCollection, "familyId", store.family.id)).toMatchObject([
			{ balanceMinor: 5000 },
		])
	})

	it("cancels an awaiting purchase", async () => {
		const store = await createTestStore(server)
		const { purchaseId } = await store.sellItem("paints")
		await withdrawChild(store.child.id)
		expect(await server.database.get(purchasesCollection, purchaseId)).toMatchObject({
			status: "declined",
			declineReason: "cancelled",
		})
	})

	it("disables the card", async () => {
		const { clerk, child } = await createTestStore(server)
		await withdrawChild(child.id)
		await expect(findCardHolder(clerk)).rejects.toMatchObject({ code: "card-unknown" })
	})

	it("refuses a later refund, which would move money out of the school", async () => {
		const store = await createTestStore(server)
		const sale = await store.sellItem("juice")
		await withdrawChild(store.child.id)
		await expect(server.callFunction(store.clerk, "refundPurchase", sale)).rejects.toMatchObject({
			code: "refund-student-left",
		})
	})
})

describe("when the child is deleted", () => {
	it("deletes their orders", async () => {
		const store = await createTestStore(server)
		await store.sellItem("juice")
		await store.orderMeal("2027-03-10")
		await purchasesLifecycle.onChildDelete?.(server, store.child)
		expect(await server.listWhere(purchasesCollection, "childId", store.child.id)).toEqual([])
		expect(await server.listWhere(mealOrdersCollection, "childId", store.child.id)).toEqual([])
	})
})
