import type { PickupStatus, TranslationKey } from "@najma/domain"
import type { Tone } from "../../helpers/theme"
import type { IconName } from "../ui/Icon"

export const PICKUP_STATUS_STYLES = {
	started: { labelKey: "dismissal.onTheWay", tone: "violet", icon: "car" },
	nearby: { labelKey: "dismissal.status.nearby", tone: "blue", icon: "navigate" },
	arrived: { labelKey: "dismissal.status.arrived", tone: "green", icon: "location" },
	handed_over: { labelKey: "dismissal.status.handed_over", tone: "green", icon: "checkmark-circle" },
	cancelled: { labelKey: "dismissal.status.cancelled", tone: "red", icon: "close-circle" },
} as const satisfies Record<PickupStatus, { labelKey: TranslationKey; tone: Tone; icon: IconName }>
