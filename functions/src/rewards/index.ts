import type { ServerArea } from "../core/area"

export const rewardsArea: ServerArea<"rewards"> = {
	handlers: {},
}
