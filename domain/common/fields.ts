// Field rules that forms and the server share. A custom message is a translation key, optionally followed by
// ":" and the value of its {{limit}} parameter.
import * as z from "zod"
import { LANGUAGES, normalizeCode, normalizeDigits, normalizeLine, stripBidiControls } from "./text"

export const MAX_NAME_LENGTH = 60
export const MAX_TITLE_LENGTH = 120
export const MAX_NOTE_LENGTH = 500
export const MAX_CHILDREN_PER_CALL = 60
const MAX_STAR_COUNT = 100_000

/** A document id. The pattern excludes "/" and reserved names, so an id cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/)

/** The client-generated id that makes a call safe to retry. */
export const requestIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/)

export const instantSchema = z.iso.datetime()
/** Years 1900 to 2099. Date arithmetic and time zone conversion fail near years 1 and 9999. */
export const localDateSchema = z.iso
	.date("common.validation.date")
	.regex(/^(19|20)/, "common.validation.date")
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "common.validation.time")
export const languageSchema = z.enum(LANGUAGES)
export const localizedTextSchema = z.object({ en: z.string(), ar: z.string() })
export const mediaUrlSchema = z.string().min(1).max(500)

/** Required single-line text, with white space collapsed. */
export function createLineSchema(maxLength: number): z.ZodString {
	return z.string().overwrite(normalizeLine).min(1).max(maxLength)
}

export const nameSchema = createLineSchema(MAX_NAME_LENGTH)
export const titleSchema = createLineSchema(MAX_TITLE_LENGTH)
export const gradeNameSchema = createLineSchema(12).overwrite(normalizeDigits)

/** Optional multi-line text; "" means no note. */
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH)

export const starCountSchema = z.int().min(1).max(MAX_STAR_COUNT)

export const childIdsSchema = z
	.array(idSchema)
	.min(1)
	.max(MAX_CHILDREN_PER_CALL)
	.overwrite((childIds) => [...new Set(childIds)])

export const emailSchema = z
	.string()
	.overwrite((text) => normalizeDigits(stripBidiControls(text)).trim().toLowerCase())
	.max(254)
	.regex(z.regexes.email, "common.validation.email")

export const phoneSchema = z
	.string()
	.overwrite((text) => normalizeCode(text).replace(/[().]/g, "").replace(/^00/, "+"))
	.regex(/^\+?\d{7,15}$/, "common.validation.phone")

/** A typed code of `length` letters or digits. */
export function createCodeSchema(length: number): z.ZodString {
	return z
		.string()
		.overwrite(normalizeCode)
		.regex(new RegExp(`^[A-Z0-9]{${length}}$`), `common.validation.code:${length}`)
}

function parseNumber(text: string): number | null {
	const decimalText = normalizeDigits(stripBidiControls(text))
		.trim()
		.replace(/[,٬](?=\d{3}(\D|$))/g, "")
		.replace(/[٫,،]/, ".")
		.replace("−", "-")
	return /^-?(\d+\.?\d*|\.\d+)$/.test(decimalText) ? Number(decimalText) : null
}

/** Returns the schema of a number field: typed text in, a number that satisfies `numberSchema` out. */
export function createNumberTextSchema(numberSchema: z.ZodType<number, number>): z.ZodType<number, string> {
	return z.string().transform(parseNumber).pipe(z.number("common.validation.number")).pipe(numberSchema)
}

/** Returns the id of the document that a request creates. The prefix keeps one user's ids apart from another's. */
export function getRequestDocumentId(userId: string, requestId: string): string {
	return `${userId}_${requestId}`
}
