import { type HttpsFunction, onRequest } from "firebase-functions/https"
import type { ServerContext } from "../core/context"
import { getContentType } from "./contentType"

export function createMediaEndpoint({ mediaStore }: ServerContext): HttpsFunction {
	return onRequest({ memory: "512MiB" }, async (request, response) => {
		const bytes = await mediaStore.read(request.path)
		if (!bytes) {
			response.sendStatus(404)
			return
		}
		response.set({
			"Content-Type": getContentType(bytes),
			"X-Content-Type-Options": "nosniff",
			"Cache-Control": "private, max-age=31536000, immutable",
		})
		response.send(bytes)
	})
}
