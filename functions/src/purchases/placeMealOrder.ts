import {
	AppError,
	countDaysBetween,
	getLocalDate,
	getMenuItems,
	getRequestDocumentId,
	type HandlerInput,
	isSchoolDay,
	MAX_MEAL_DAYS_AHEAD,
	mealOrdersCollection,
	type OperationOutput,
	priceOrderLines,
	type School,
	schoolsCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, requireConfirmedEnrollment } from "../core/guards"
import { requireBeforeMealCutoff } from "./mealTransitions"
import { buildStoreOrder, chargeOrder } from "./orderPayments"
import { requireSameOrder } from "./requireSameOrder"
import { getCatalogueItems } from "./storeDocuments"

function requireOrderableDate(school: School, date: string, now: Date): void {
	if (!isSchoolDay(school, date)) {
		throw new AppError("meal-not-school-day", `date=${date} is a weekend day of schoolId=${school.id}`)
	}
	if (countDaysBetween(getLocalDate(now, school.timeZone), date) > MAX_MEAL_DAYS_AHEAD) {
		throw new AppError("meal-too-far-ahead", `date=${date} is more than ${MAX_MEAL_DAYS_AHEAD} days ahead`, {
			limit: MAX_MEAL_DAYS_AHEAD,
		})
	}
	requireBeforeMealCutoff(date, school.timeZone, now)
}

export async function placeMealOrder(
	{ requestId, childId, date, items }: HandlerInput<"placeMealOrder">,
	{ database, caller }: FamilyContext,
): Promise<OperationOutput<"placeMealOrder">> {
	const mealOrderId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		const [existingOrder, child] = await Promise.all([
			transaction.find(mealOrdersCollection, mealOrderId),
			getFamilyChild(transaction, caller, childId),
		])
		if (existingOrder) {
			requireSameOrder(existingOrder, { childId, date, items })
			return
		}
		requireConfirmedEnrollment(child)

		const [school, catalogueItems] = await Promise.all([
			transaction.get(schoolsCollection, child.schoolId),
			getCatalogueItems(transaction, child.schoolId),
		])
		requireOrderableDate(school, date, transaction.now)

		const lines = priceOrderLines(items, getMenuItems(catalogueItems, date))
		const order = buildStoreOrder(mealOrderId, child, lines, transaction.now)
		transaction.set(mealOrdersCollection, { ...order, date, status: "placed" })
		await chargeOrder(transaction, order, "meal")
	})
	return { mealOrderId }
}
