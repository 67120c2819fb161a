import * as z from "zod"
import { defineCollection } from "../common/collections"
import { coordinatesSchema } from "../common/coordinates"
import { getWeekday } from "../common/dates"
import { localizedTextSchema } from "../common/fields"
import { currencyCodeSchema } from "../common/money"

const subjectSchema = z.object({ id: z.string(), name: localizedTextSchema })
export type Subject = z.infer<typeof subjectSchema>

const termSchema = z.object({
	id: z.string(),
	name: localizedTextSchema,
	startDate: z.string(),
	endDate: z.string(),
})
export type Term = z.infer<typeof termSchema>

const schoolSchema = z.object({
	id: z.string(),
	name: localizedTextSchema,
	/** ISO 3166-1 alpha-2. */
	country: z.string(),
	currency: currencyCodeSchema,
	timeZone: z.string(),
	/** 0 is Sunday. */
	weekendDays: z.array(z.int()),
	location: coordinatesSchema,
	dismissalTime: z.string(),
	grades: z.array(z.string()),
	subjects: z.array(subjectSchema),
	terms: z.array(termSchema),
	defaultDailyLimitMinor: z.int(),
	createdAt: z.string(),
})
export type School = z.infer<typeof schoolSchema>
export const schoolsCollection = defineCollection("schools", schoolSchema)

export function isSchoolDay(school: School, localDate: string): boolean {
	return !school.weekendDays.includes(getWeekday(localDate))
}
