// The rules of a school's details, shared by registration, settings and the server.
import * as z from "zod"
import { coordinatesSchema } from "../common/coordinates"
import { countDaysBetween } from "../common/dates"
import {
	createLineSchema,
	createNumberTextSchema,
	gradeNameSchema,
	idSchema,
	localDateSchema,
	localTimeSchema,
	nameSchema,
} from "../common/fields"
import { currencyCodeSchema, MAX_AMOUNT_MINOR } from "../common/money"
import { normalizeSearchText } from "../common/text"
import { getValidationMessage } from "../common/validationMessages"
import type { Term } from "./school"
import { COUNTRY_CODES, SCHOOL_TIME_ZONES } from "./schoolDefaults"

const MAX_GRADES_PER_SCHOOL = 100
const MAX_TERMS_PER_SCHOOL = 60
export const MAX_SUBJECTS_PER_SCHOOL = 20
export const MAX_TERM_DAYS = 366

function hasUniqueNames(names: string[]): boolean {
	return new Set(names.map(normalizeSearchText)).size === names.length
}

function hasUniqueIds(items: { id: string }[]): boolean {
	return new Set(items.map(({ id }) => id)).size === items.length
}

function hasNoOverlap(sortedTerms: Term[]): boolean {
	return sortedTerms.every((term, index) => (sortedTerms[index - 1]?.endDate ?? "") < term.startDate)
}

const shortNamesSchema = z.object({ en: createLineSchema(40), ar: createLineSchema(40) })

export const subjectInputSchema = z.object({ id: idSchema, name: shortNamesSchema })

export const termInputSchema = z
	.object({ id: idSchema, name: shortNamesSchema, startDate: localDateSchema, endDate: localDateSchema })
	.refine(({ startDate, endDate }) => startDate <= endDate, {
		path: ["endDate"],
		error: "school.validation.endBeforeStart",
	})
	.refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_TERM_DAYS, {
		path: ["endDate"],
		error: `school.validation.rangeTooLong:${MAX_TERM_DAYS}`,
	})

/** What an administrator can change later. */
export const schoolSettingsSchema = z.object({
	name: z.object({ en: nameSchema, ar: nameSchema }),
	timeZone: z.string().pipe(z.enum(SCHOOL_TIME_ZONES)),
	weekendDays: z.array(z.int().min(0).max(6)).max(3),
	location: coordinatesSchema,
	dismissalTime: localTimeSchema,
	grades: z
		.array(gradeNameSchema)
		.min(1, "school.validation.addOne")
		.max(MAX_GRADES_PER_SCHOOL, `school.validation.tooMany:${MAX_GRADES_PER_SCHOOL}`)
		.refine(hasUniqueNames, "school.validation.duplicate"),
	subjects: z
		.array(subjectInputSchema)
		.min(1, "school.validation.addOne")
		.max(MAX_SUBJECTS_PER_SCHOOL, `school.validation.tooMany:${MAX_SUBJECTS_PER_SCHOOL}`)
		.refine(hasUniqueIds, "school.validation.duplicate")
		.refine((subjects) => hasUniqueNames(subjects.map(({ name }) => name.en)), "school.validation.duplicate"),
	terms: z
		.array(termInputSchema)
		.min(1, "school.validation.addOne")
		.max(MAX_TERMS_PER_SCHOOL, `school.validation.tooMany:${MAX_TERMS_PER_SCHOOL}`)
		.overwrite((terms) => [...terms].sort((first, second) => first.startDate.localeCompare(second.startDate)))
		.refine(hasUniqueIds, "school.validation.duplicate")
		.refine(hasNoOverlap, "school.validation.termOverlap"),
	defaultDailyLimitMinor: z.int().min(0).max(MAX_AMOUNT_MINOR),
})

/** The settlement currency is fixed at registration, because money never converts. */
export const schoolRegistrationSchema = schoolSettingsSchema
	.omit({ defaultDailyLimitMinor: true })
	.extend({ country: z.string().pipe(z.enum(COUNTRY_CODES)), currency: currencyCodeSchema })

export const schoolFormSchema = schoolRegistrationSchema.extend({
	location: z.object({
		latitude: createNumberTextSchema(coordinatesSchema.shape.latitude),
		longitude: createNumberTextSchema(coordinatesSchema.shape.longitude),
	}),
})

/** Parses typed text such as "4A, 4B" into grade names. An error belongs to the text as a whole. */
export const gradeNamesTextSchema = z.string().transform((text, context) => {
	const names = text.split(/[,،;؛\n]/).filter((name) => name.trim() !== "")
	const result = schoolSettingsSchema.shape.grades.safeParse(names, { error: getValidationMessage })
	for (const { message } of result.error?.issues ?? []) context.addIssue({ code: "custom", message })
	return result.data ?? z.NEVER
})

/** Adds the names that `grades` lacks, ignoring letter case, and sorts "2A" before "10A". */
export function addGradeNames(grades: string[], names: string[]): string[] {
	const newNames = names.filter((name) => hasUniqueNames([...grades, name]))
	return [...grades, ...newNames].sort((first, second) =>
		first.localeCompare(second, "en", { numeric: true }),
	)
}
