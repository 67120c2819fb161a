import * as z from "zod"
import {
	createNumberTextSchema,
	emailSchema,
	idSchema,
	phoneSchema,
	starCountSchema,
	titleSchema,
} from "./fields"
import { getValidationMessage } from "./validationMessages"

function getFirstMessage(schema: z.ZodType, input: unknown) {
	return schema.safeParse(input, { error: getValidationMessage }).error?.issues[0]?.message
}

describe("emailSchema", () => {
	it("ignores case, spaces and direction marks", () => {
		expect(emailSchema.parse("\u200f Sara@Example.com ")).toBe("sara@example.com")
	})
})

describe("phoneSchema", () => {
	it.each(["+966 50 123 4567", "00966 (50) 123-4567", "\u202a+٩٦٦ ٥٠ ١٢٣ ٤٥٦٧\u202c"])(
		"reads %j as +966501234567",
		(text) => {
			expect(phoneSchema.parse(text)).toBe("+966501234567")
		},
	)
})

describe("titleSchema", () => {
	it("collapses white space", () => {
		expect(titleSchema.parse("  Read \n 20  minutes ")).toBe("Read 20 minutes")
	})

	it.each([
		["a blank title", " \u200f ", "common.validation.required"],
		["121 characters", "a".repeat(121), "common.validation.tooLong:120"],
	])("refuses %s", (_description, text, expected) => {
		expect(getFirstMessage(titleSchema, text)).toBe(expected)
	})
})

describe("idSchema", () => {
	it.each(["", "a/b", "..", "__name__"])("refuses %j", (id) => {
		expect(idSchema.safeParse(id).success).toBe(false)
	})
})

describe("createNumberTextSchema", () => {
	it.each([
		["١٠", 10],
		[" 1,000 ", 1000],
		["7,5", 7.5],
		["٧٫٥", 7.5],
		["-0.12", -0.12],
	])("reads %j as %d", (text, expected) => {
		expect(createNumberTextSchema(z.number()).parse(text)).toBe(expected)
	})

	it.each([
		["1e3", "common.validation.number"],
		["2.5", "common.validation.wholeNumber"],
		["0", "common.validation.tooSmall:1"],
	])("refuses %j stars with %s", (text, expected) => {
		expect(getFirstMessage(createNumberTextSchema(starCountSchema), text)).toBe(expected)
	})
})
