import type { en } from "../locales/en"

export type ErrorCode = keyof typeof en.errors
export type ErrorDetails = Record<string, string | number>

/**
 * An expected failure. Users read the translation of `code` with `details` as its parameters; `message` is for
 * logs. When `details.currency` is set, the translation shows each detail named "…Minor" as money.
 */
export class AppError extends Error {
	readonly code: ErrorCode
	readonly details: ErrorDetails

	constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
		super(message)
		this.name = "AppError"
		this.code = code
		this.details = details
	}
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
	return error instanceof AppError && error.code === code
}
