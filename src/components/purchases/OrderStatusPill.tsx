import {
	getDecisionMinutesLeft,
	getMealDisplayStatus,
	getPurchaseDisplayStatus,
	type MealOrder,
	MINUTE_MS,
	type Purchase,
} from "@najma/domain"
import type { ReactElement } from "react"
import type { Tone } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import type { IconName } from "../ui/Icon"
import { Pill } from "../ui/Pill"

export const COUNTDOWN_INTERVAL_MS = 10_000

const STATUS_STYLES = {
	awaiting: { tone: "orange", icon: "time" },
	approved: { tone: "blue", icon: "bag-check" },
	completed: { tone: "green", icon: "checkmark-circle" },
	declined: { tone: "red", icon: "close-circle" },
	expired: { tone: "neutral", icon: "time" },
	cancelled: { tone: "neutral", icon: "close-circle" },
	refunded: { tone: "violet", icon: "arrow-undo" },
	placed: { tone: "blue", icon: "calendar" },
	served: { tone: "green", icon: "checkmark-circle" },
	uncollected: { tone: "gold", icon: "alert-circle" },
} satisfies Record<string, { tone: Tone; icon: IconName }>

/** An awaiting purchase shows its countdown. */
export function OrderStatusPill({ order }: { order: Purchase | MealOrder }): ReactElement {
	const { t } = useLocale()
	const now = useNow(order.status === "awaiting" ? COUNTDOWN_INTERVAL_MS : MINUTE_MS)
	const isPurchase = "channel" in order
	const status = isPurchase ? getPurchaseDisplayStatus(order, now) : getMealDisplayStatus(order, now)
	const remainingMinutes = isPurchase ? getDecisionMinutesLeft(order, now) : 0
	return (
		<Pill {...STATUS_STYLES[status]} label={t(`purchases.status.${status}`, { count: remainingMinutes })} />
	)
}
