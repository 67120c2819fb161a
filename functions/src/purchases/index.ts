import type { ServerArea } from "../core/area"

export const purchasesArea: ServerArea<"purchases"> = {
	handlers: {},
}
