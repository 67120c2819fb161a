import type * as z from "zod"

/** A zod error map that returns "translationKey" or "translationKey:limit" for a rule with no message of its own. */
export function getValidationMessage(issue: z.core.$ZodRawIssue): string {
	switch (issue.code) {
		case "too_big":
			if (issue.origin === "string") return `common.validation.tooLong:${issue.maximum}`
			if (issue.origin === "array") return `common.validation.tooMany:${issue.maximum}`
			return `common.validation.tooLarge:${issue.maximum}`
		case "too_small":
			if (issue.origin === "string") return "common.validation.required"
			if (issue.origin === "array") return "common.validation.choose"
			return `common.validation.${issue.inclusive ? "tooSmall" : "notAbove"}:${issue.minimum}`
		case "invalid_type":
			return issue.expected === "int" ? "common.validation.wholeNumber" : "common.validation.required"
		case "invalid_value":
			return "common.validation.choose"
		default:
			return issue.input === "" ? "common.validation.required" : "common.validation.invalid"
	}
}
