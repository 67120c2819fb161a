import { AppError, getValidationMessage } from "@najma/domain"
import type * as z from "zod"

/** Parses untrusted input, or throws "invalid-input" with the first failing field and its validation message. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
	const result = schema.safeParse(input, { error: getValidationMessage })
	if (result.success) return result.data

	const [issue] = result.error.issues
	const field = issue?.path.join(".") ?? ""
	const validationMessage = issue?.message ?? ""
	throw new AppError("invalid-input", `field="${field}" failed ${validationMessage}`, {
		field,
		validationMessage,
	})
}
