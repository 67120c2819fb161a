import { randomUUID } from "node:crypto"
import {
	buildStoreAccount,
	type CatalogueItem,
	cataloguesCollection,
	type Child,
	childrenCollection,
	type OperationInput,
	type School,
	storeAccountsCollection,
} from "@najma/domain"
import { createTestFamily, createTestSchool, createTestStaff } from "./builders"
import type { TestServer } from "./server"

export const CARD_NUMBER = "04A25B1C"

export const JUICE: CatalogueItem = {
	id: "juice",
	kind: "store",
	name: { en: "Apple juice", ar: "عصير تفاح" },
	priceMinor: 350,
	illustration: "beverageBox",
	allergens: [],
	weekdays: [0, 1, 2, 3, 4, 5, 6],
	isAvailable: true,
}

const CATALOGUE_ITEMS: CatalogueItem[] = [
	JUICE,
	{ ...JUICE, id: "paints", name: { en: "Watercolour set", ar: "ألوان مائية" }, priceMinor: 1800 },
	{ ...JUICE, id: "soldOut", name: { en: "Cookie", ar: "بسكويت" }, isAvailable: false },
	{ ...JUICE, id: "falafel", kind: "meal", name: { en: "Falafel box", ar: "فلافل" }, allergens: ["sesame"] },
	{ ...JUICE, id: "mondayPasta", kind: "meal", name: { en: "Pasta", ar: "مكرونة" }, weekdays: [1] },
]

/** A store that sells juice for 3.50 and paints for 18.00. Layla has a card, 50.00 and a daily limit of 10.00. */
export async function createTestStore(
	server: TestServer,
	fields: { child?: Partial<Child>; school?: Partial<School> } = {},
) {
	const school = await createTestSchool(server, fields.school)
	const [members, clerk] = await Promise.all([
		createTestFamily(server, {
			school,
			child: { walletMinor: 5000, dailyLimitMinor: 1000, ...fields.child },
		}),
		createTestStaff(server, school, ["clerk"]),
		server.setDocuments(cataloguesCollection, [{ id: school.id, items: CATALOGUE_ITEMS }]),
	])
	const { child, parent } = members
	await server.setDocuments(storeAccountsCollection, [
		{ ...buildStoreAccount(child), cardNumber: CARD_NUMBER },
	])

	function buildSaleInput(itemId = "juice"): OperationInput<"recordNfcSale"> {
		return {
			requestId: randomUUID(),
			childId: child.id,
			familyId: child.familyId,
			cardNumber: CARD_NUMBER,
			items: [{ itemId, qty: 1 }],
		}
	}

	return {
		...members,
		clerk,
		buildSaleInput,
		sellItem: (itemId: string, input: Partial<OperationInput<"recordNfcSale">> = {}) =>
			server.callFunction(clerk, "recordNfcSale", { ...buildSaleInput(itemId), ...input }),
		/** Orders a falafel box for 3.50. */
		orderMeal: (date: string, input: Partial<OperationInput<"placeMealOrder">> = {}) =>
			server.callFunction(parent, "placeMealOrder", {
				requestId: randomUUID(),
				childId: child.id,
				date,
				items: [{ itemId: "falafel", qty: 1 }],
				...input,
			}),
		getChild: () => server.database.get(childrenCollection, child.id),
	}
}
