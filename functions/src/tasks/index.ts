import type { ServerArea } from "../core/area"

export const tasksArea: ServerArea<"tasks"> = {
	handlers: {},
}
