import type { ServerArea } from "../core/area"

export const libraryArea: ServerArea<"library"> = {
	handlers: {},
}
