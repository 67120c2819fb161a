import type { ServerArea } from "../core/area"

export const chatArea: ServerArea<"chat"> = {
	handlers: {},
}
