import { getFirstName, HOUR_MS, joinDetails, MINUTE_MS } from "@najma/domain"
import { useLocale } from "../useLocale"
import { useNow } from "../useNow"
import { getQueueItemReward, type QueueItem } from "./useApprovals"
import { useTaskText } from "./useTaskText"

const COUNTDOWN_TICK_MS = 1000

/** Returns "Layla · Purchase · SAR 20.00" and, for a row that expires, the time that it has left. */
export function useQueueItemDetails(item: QueueItem): {
	details: string
	countdown: string | null
	isExpired: boolean
} {
	const { t } = useLocale()
	const { formatRewards } = useTaskText()
	const { kind, child, expiresAt } = item
	const now = useNow(expiresAt === null ? HOUR_MS : COUNTDOWN_TICK_MS)
	const details = joinDetails(
		getFirstName(child.name),
		kind !== "task" && t(`tasks.queue.kind.${kind}`),
		formatRewards([getQueueItemReward(item)]),
	)
	if (expiresAt === null) return { details, countdown: null, isExpired: false }

	const minuteCount = Math.ceil((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS)
	const isExpired = minuteCount <= 0
	return {
		details,
		countdown: isExpired ? t("tasks.queue.expired") : t("tasks.queue.minutesLeft", { minuteCount }),
		isExpired,
	}
}
