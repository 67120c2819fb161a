import type { ServerArea } from "../core/area"

export const eventsArea: ServerArea<"events"> = {
	handlers: {},
}
