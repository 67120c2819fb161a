import type { ServerArea } from "../core/area"

export const subscriptionArea: ServerArea<"subscription"> = {
	handlers: {},
}
