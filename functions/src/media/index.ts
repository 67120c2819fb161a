import type { ServerArea } from "../core/area"
import { removeMedia } from "./removeMedia"
import { createMediaEndpoint } from "./serveMedia"
import { uploadMedia } from "./uploadMedia"

export const mediaArea: ServerArea<"media"> = {
	handlers: { removeMedia, uploadMedia },
	createExtraFunctions: (context) => ({ serveMedia: createMediaEndpoint(context) }),
}
