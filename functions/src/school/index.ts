import type { ServerArea } from "../core/area"

export const schoolArea: ServerArea<"school"> = {
	handlers: {},
}
