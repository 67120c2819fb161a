import {
	addDays,
	childrenCollection,
	getMealDates,
	isSchoolDay,
	type RequestedLine,
	type School,
	schoolsCollection,
} from "@najma/domain"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import type { SeedContext } from "./seedContext"
import { seedStoreCatalogue } from "./storeCatalogue"
import { SEED_CARDS } from "./studentCards"

const { clerk, parent, layla, omar, noor } = SEED_ACCOUNTS

function buildLines(...itemIds: string[]): RequestedLine[] {
	return itemIds.map((itemId) => ({ itemId, qty: 1 }))
}

async function recordSale(
	{ database, callFunction }: SeedContext,
	requestId: string,
	childId: string,
	items: RequestedLine[],
): Promise<string> {
	const { familyId } = await database.get(childrenCollection, childId)
	const cardNumber = SEED_CARDS.find(({ child }) => child.id === childId)?.cardNumber ?? null
	const { purchaseId } = await callFunction(clerk, "recordNfcSale", {
		requestId,
		childId,
		familyId,
		cardNumber,
		items,
	})
	return purchaseId
}

async function seedPastOrders(context: SeedContext, school: School): Promise<void> {
	const { today, setTime, callFunction } = context
	const dayOffsets = [-7, -6, -5, -4, -3, -2, -1].filter((dayOffset) =>
		isSchoolDay(school, addDays(today, dayOffset)),
	)

	for (const [index, dayOffset] of dayOffsets.entries()) {
		if (index % 2 === 0) {
			setTime(dayOffset, "09:40")
			await recordSale(
				context,
				`layla-${index}`,
				layla.id,
				index === 2 ? buildLines("notebook") : buildLines("juice", "cookie"),
			)
			await recordSale(context, `omar-${index}`, omar.id, buildLines("milk"))
			continue
		}
		setTime(dayOffset - 1, "19:20")
		const order = await callFunction(parent, "placeMealOrder", {
			requestId: `past-lunch-${index}`,
			childId: layla.id,
			date: addDays(today, dayOffset),
			items: buildLines("wrap"),
		})
		setTime(dayOffset, "11:35")
		await callFunction(clerk, "serveMealOrder", order)
	}
}

async function seedUpcomingMeals(
	{ today, setTime, callFunction }: SeedContext,
	school: School,
): Promise<void> {
	const [nextDate = today, , laterDate = today] = getMealDates(school, today)
	setTime(-1, "19:30")
	await callFunction(parent, "placeMealOrder", {
		requestId: "lunch",
		childId: layla.id,
		date: laterDate,
		items: buildLines("wrap"),
	})
	await callFunction(parent, "placeMealOrder", {
		requestId: "omar-lunch",
		childId: omar.id,
		date: nextDate,
		items: buildLines("falafel"),
	})
	for (const [index, itemId] of ["wrap", "falafel", "wrap", "wrap"].entries()) {
		await callFunction({ id: `parent${index}` }, "placeMealOrder", {
			requestId: "lunch",
			childId: `parent${index}_child`,
			date: nextDate,
			items: buildLines(itemId),
		})
	}
}

async function seedTodaySales(context: SeedContext): Promise<void> {
	const { setTime, callFunction } = context
	setTime(0, "07:10")
	await callFunction(noor, "buyStoreItems", {
		requestId: "notebooks",
		items: [{ itemId: "notebook", qty: 2 }],
	})
	setTime(0, "09:32")
	await recordSale(context, "juice", layla.id, buildLines("juice"))
	setTime(0, "09:34")
	await recordSale(context, "sandwich", "parent0_child", buildLines("sandwich", "water"))
	setTime(0, "09:37")
	const purchaseId = await recordSale(context, "refunded", "parent1_child", buildLines("milk"))
	await callFunction(clerk, "refundPurchase", { purchaseId })
	await recordSale(context, "croissant", "parent2_child", buildLines("croissant", "juice"))

	// The clock stops at the real time, so this request has its whole 30 minutes left.
	setTime(1, "00:00")
	await callFunction(layla, "buyStoreItems", { requestId: "paints", items: buildLines("paints") })
}

export async function seedPurchases(context: SeedContext): Promise<void> {
	const { database, setTime, callFunction } = context
	const school = await database.get(schoolsCollection, SEED_SCHOOL_ID)
	setTime(-30, "08:00")
	await seedStoreCatalogue(context)
	for (const { child, cardNumber } of SEED_CARDS)
		await callFunction(clerk, "assignCard", { childId: child.id, cardNumber })
	await callFunction(parent, "updateStoreSettings", {
		childId: layla.id,
		dailyLimitMinor: 1500,
		lowBalanceMinor: 1000,
		allergens: ["sesame"],
	})

	await seedPastOrders(context, school)
	await seedUpcomingMeals(context, school)
	await seedTodaySales(context)
}
