import type { ServerArea } from "../core/area"
import { addPickupSibling } from "./addPickupSibling"
import { advancePickup } from "./advancePickup"
import { cancelPickup } from "./cancelPickup"
import { confirmHandover } from "./confirmHandover"
import { expirePickups } from "./expirePickups"
import { renewHandoverCode } from "./renewHandoverCode"
import { startPickup } from "./startPickup"

export const dismissalArea: ServerArea<"dismissal"> = {
	handlers: {
		startPickup,
		addPickupSibling,
		advancePickup,
		cancelPickup,
		renewHandoverCode,
		confirmHandover,
	},
	jobs: { expirePickups: { schedule: "every 5 minutes", run: expirePickups } },
}
