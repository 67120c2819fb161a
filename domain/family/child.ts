import * as z from "zod"
import { defineCollection } from "../common/collections"
import { currencyCodeSchema } from "../common/money"
import type { School } from "../school/school"

export const MAX_CHILDREN_PER_FAMILY = 12

export const ALLERGENS = [
	"peanuts",
	"treeNuts",
	"milk",
	"eggs",
	"gluten",
	"sesame",
	"soy",
	"fish",
	"shellfish",
] as const
export const allergenSchema = z.enum(ALLERGENS)
export type Allergen = z.infer<typeof allergenSchema>

/** Removes duplicates, and sorts in the order of ALLERGENS. */
export const allergenListSchema = z
	.array(allergenSchema)
	.max(ALLERGENS.length)
	.overwrite((allergens) => ALLERGENS.filter((allergen) => allergens.includes(allergen)))

const enrollmentStatusSchema = z.enum(["pending", "confirmed", "declined", "withdrawn"])
export type EnrollmentStatus = z.infer<typeof enrollmentStatusSchema>

const childSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	name: z.string(),
	birthDate: z.string(),
	photoUrl: z.string().nullable(),
	allergens: z.array(allergenSchema),
	schoolId: z.string(),
	grade: z.string(),
	enrollmentStatus: enrollmentStatusSchema,
	/** `currency` and `timeZone` are the school's, copied so that no action has to read the school for them. */
	currency: currencyCodeSchema,
	timeZone: z.string(),
	starBalance: z.int(),
	/** Spendable money. Savings are held apart, in `savingsMinor`. */
	walletMinor: z.int(),
	savingsMinor: z.int(),
	dailyLimitMinor: z.int(),
	/** Store spending, net of refunds, on the last date that had any. */
	dailySpending: z.object({ date: z.string(), amountMinor: z.int() }).nullable(),
	/** The lowest target among unreached goals, so that most star credits read no goal. */
	nextGoalStars: z.int().nullable(),
	taskCounts: z.object({ pending: z.int(), submitted: z.int(), approved: z.int(), rejected: z.int() }),
	approvalCounts: z.object({ task: z.int(), gift: z.int(), goal: z.int(), purchase: z.int() }),
	streakDayCount: z.int(),
	createdAt: z.string(),
})
export type Child = z.infer<typeof childSchema>
export const childrenCollection = defineCollection("children", childSchema)

/** The fields that rules check on every record about a child. */
export const childScopeSchema = z.object({
	familyId: z.string(),
	childId: z.string(),
	schoolId: z.string(),
	grade: z.string(),
})
export type ChildScope = z.infer<typeof childScopeSchema>

/** Takes a child or a student. */
export function getChildScope(child: Pick<Child, "id" | "familyId" | "schoolId" | "grade">): ChildScope {
	return { familyId: child.familyId, childId: child.id, schoolId: child.schoolId, grade: child.grade }
}

type RequiredChildFields = Pick<Child, "id" | "familyId" | "name" | "birthDate" | "grade" | "createdAt">

/** Returns a new child with a pending enrollment at `school` and empty balances. */
export function buildChild(school: School, fields: RequiredChildFields & Partial<Child>): Child {
	return {
		photoUrl: null,
		allergens: [],
		schoolId: school.id,
		enrollmentStatus: "pending",
		currency: school.currency,
		timeZone: school.timeZone,
		starBalance: 0,
		walletMinor: 0,
		savingsMinor: 0,
		dailyLimitMinor: school.defaultDailyLimitMinor,
		dailySpending: null,
		nextGoalStars: null,
		taskCounts: { pending: 0, submitted: 0, approved: 0, rejected: 0 },
		approvalCounts: { task: 0, gift: 0, goal: 0, purchase: 0 },
		streakDayCount: 0,
		...fields,
	}
}

export function getSpentMinor(child: Child, localDate: string): number {
	return child.dailySpending?.date === localDate ? child.dailySpending.amountMinor : 0
}
