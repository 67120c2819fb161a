import type { ServerArea } from "../core/area"

export const academicsArea: ServerArea<"academics"> = {
	handlers: {},
}
