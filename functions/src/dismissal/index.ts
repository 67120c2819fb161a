import type { ServerArea } from "../core/area"

export const dismissalArea: ServerArea<"dismissal"> = {
	handlers: {},
}
