import { isDeepStrictEqual } from "node:util"
import { AppError } from "@najma/domain"

/**
 * Call it when a request's document already exists. A form that was edited after a lost reply repeats its `requestId`
 * with other values, and must not be told that those were saved. Throws "request-already-saved".
 */
export function requireSameRequest<T extends object>(saved: T, requested: Partial<NoInfer<T>>): void {
	if (!isDeepStrictEqual({ ...saved, ...requested }, { ...saved })) {
		throw new AppError(
			"request-already-saved",
			`requestId was already used with another value of [${Object.keys(requested).join(", ")}]`,
		)
	}
}
