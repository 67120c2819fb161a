import { AppError } from "@najma/domain"
import {
	type CallableFunction,
	type CallableOptions,
	type CallableRequest,
	HttpsError,
	onCall,
} from "firebase-functions/https"

/** Returns a callable that sends each AppError to the client as `{ code, details }`. */
export function createCallable(
	handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>,
	options: CallableOptions = {},
): CallableFunction<unknown, Promise<unknown>> {
	return onCall(options, async (request: CallableRequest<unknown>) => {
		try {
			return await handleRequest(request)
		} catch (error) {
			if (!(error instanceof AppError)) throw error
			throw new HttpsError("failed-precondition", error.message, { code: error.code, details: error.details })
		}
	})
}
