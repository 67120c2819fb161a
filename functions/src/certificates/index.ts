import type { ServerArea } from "../core/area"

export const certificatesArea: ServerArea<"certificates"> = {
	handlers: {},
}
