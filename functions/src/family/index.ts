import type { ServerArea } from "../core/area"

export const familyArea: ServerArea<"family"> = {
	handlers: {},
}
