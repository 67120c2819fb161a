import * as z from "zod"
import { defineCollection } from "../common/collections"
import { addDays, getInstant, getLocalDate } from "../common/dates"
import { isSchoolDay, type School } from "../school/school"
import { type OrderLine, storeOrderSchema } from "./orderLines"

const MEAL_CUTOFF_TIME = "08:00"
export const MAX_MEAL_DAYS_AHEAD = 14

const mealOrderSchema = storeOrderSchema.extend({
	date: z.string(),
	status: z.enum(["placed", "served", "cancelled"]),
})
export type MealOrder = z.infer<typeof mealOrderSchema>
export const mealOrdersCollection = defineCollection("mealOrders", mealOrderSchema)

/** True while meals for `localDate` can be ordered and cancelled. */
export function isBeforeMealCutoff(localDate: string, timeZone: string, now: Date): boolean {
	return now < getInstant(localDate, MEAL_CUTOFF_TIME, timeZone)
}

/** Returns the weekdays on which the cafeteria is open; 0 is Sunday. */
export function getSchoolWeekdays({ weekendDays }: School): number[] {
	return [0, 1, 2, 3, 4, 5, 6].filter((weekday) => !weekendDays.includes(weekday))
}

/** Returns the school days from `today` to MAX_MEAL_DAYS_AHEAD days after it. */
export function getMealDates(school: School, today: string): string[] {
	return Array.from({ length: MAX_MEAL_DAYS_AHEAD + 1 }, (_, dayOffset) => addDays(today, dayOffset)).filter(
		(date) => isSchoolDay(school, date),
	)
}

export function getOrderableMealDates(school: School, now: Date): string[] {
	return getMealDates(school, getLocalDate(now, school.timeZone)).filter((date) =>
		isBeforeMealCutoff(date, school.timeZone, now),
	)
}

/** Returns the status that users see. An order that is still "placed" after its date is "uncollected". */
export function getMealDisplayStatus(order: MealOrder, now: Date): MealOrder["status"] | "uncollected" {
	return order.status === "placed" && order.date < getLocalDate(now, order.timeZone)
		? "uncollected"
		: order.status
}

type DishTotal = OrderLine & { servedQty: number }

/** Adds up the ordered and served quantity of each dish, largest first. */
export function getDishTotals(orders: Pick<MealOrder, "items" | "status">[]): DishTotal[] {
	const totalsByItemId = new Map<string, DishTotal>()
	for (const { items, status } of orders) {
		for (const line of items) {
			const total = totalsByItemId.get(line.itemId) ?? { ...line, qty: 0, servedQty: 0 }
			total.qty += line.qty
			if (status === "served") total.servedQty += line.qty
			totalsByItemId.set(line.itemId, total)
		}
	}
	return [...totalsByItemId.values()].sort((first, second) => second.qty - first.qty)
}
