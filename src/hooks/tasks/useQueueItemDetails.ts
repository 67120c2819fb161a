import { getFirstName, HOUR_MS, joinDetails, MINUTE_MS } from "@najma/domain"
import { useLocale } from "../useLocale"
import { useNow } from "../useNow"
import type { QueueItem } from "./useApprovals"
import { useTaskText } from "./useTaskText"

type QueueItemDetails = {
	/** "Layla · SAR 20.00" */
	details: string
	/** "Gift request" or "Purchase · 29 min left"; null for a task. */
	kindLabel: string | null
	isExpired: boolean
}

const COUNTDOWN_TICK_MS = 1000

export function useQueueItemDetails(item: QueueItem): QueueItemDetails {
	const { t } = useLocale()
	const { formatRewards } = useTaskText()
	const { kind, childName, expiresAt } = item
	const now = useNow(expiresAt === null ? HOUR_MS : COUNTDOWN_TICK_MS)
	const details = joinDetails(getFirstName(childName), formatRewards([item]))
	const kindName = kind === "task" ? null : t(`tasks.queue.kind.${kind}`)
	if (expiresAt === null) return { details, kindLabel: kindName, isExpired: false }

	const minuteCount = Math.ceil((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS)
	const isExpired = minuteCount <= 0
	const countdown = isExpired ? t("tasks.queue.expired") : t("tasks.queue.minutesLeft", { minuteCount })
	return { details, kindLabel: joinDetails(kindName, countdown), isExpired }
}
