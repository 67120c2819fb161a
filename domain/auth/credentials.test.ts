import { signUpSchema } from "./credentials"
import { childLoginInputSchema } from "./loginCode"

const VALID_SIGN_UP = {
	role: "parent",
	name: "Sara Haddad",
	email: "sara@example.com",
	phone: "+966501234567",
	password: "12345678",
	hasAcceptedTerms: true,
}

describe("signUpSchema", () => {
	it("gives the same values for input as people type it", () => {
		const typedValues = {
			...VALID_SIGN_UP,
			name: "  Sara   Haddad ",
			email: " Sara@Example.com\u200f",
			phone: "٠٠٩٦٦ (٥٠) ١٢٣-٤٥٦٧",
		}

		expect(signUpSchema.parse(typedValues)).toEqual(VALID_SIGN_UP)
	})

	it.each([
		["name", " "],
		["email", "sara@example"],
		["phone", "12"],
		["password", "1234567"],
		["hasAcceptedTerms", false],
		["role", "guardian"],
	])("reports only %s for the value %j", (field, value) => {
		const { error } = signUpSchema.safeParse({ ...VALID_SIGN_UP, [field]: value })

		expect(error?.issues.map(({ path }) => path)).toEqual([[field]])
	})
})

describe("childLoginInputSchema", () => {
	it.each(["٠٤٨٢١٣", "۰۴۸۲۱۳", "048 213"])("reads %s as 048213", (code) => {
		expect(childLoginInputSchema.parse({ code, requestId: "request" }).code).toBe("048213")
	})
})
