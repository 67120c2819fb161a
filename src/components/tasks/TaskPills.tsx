import { getRewardAmounts, type Task, type TaskStatus } from "@najma/domain"
import type { ReactElement } from "react"
import type { Tone } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import type { IconName } from "../ui/Icon"
import { Pill, StarPill } from "../ui/Pill"

const STATUS_STYLES: Record<TaskStatus, { tone: Tone; icon: IconName }> = {
	pending: { tone: "neutral", icon: "ellipse-outline" },
	submitted: { tone: "blue", icon: "time" },
	approved: { tone: "green", icon: "checkmark-circle" },
	rejected: { tone: "red", icon: "arrow-undo" },
}

export function TaskStatusPill({ status }: { status: TaskStatus }): ReactElement {
	const { t } = useLocale()
	return <Pill label={t(`tasks.status.${status}`)} {...STATUS_STYLES[status]} />
}

export function OverduePill(): ReactElement {
	const { t } = useLocale()
	return <Pill label={t("tasks.overdue")} tone="red" icon="alarm" />
}

/** One pill for each part of a task's reward; nothing for a task without one. */
export function RewardPills({ task }: { task: Task }): ReactElement {
	const formatDisplayMoney = useMoneyFormat()
	const { starCount, amountMinor, currency, giftName } = getRewardAmounts(task)
	return (
		<>
			{starCount > 0 && <StarPill count={starCount} isCredit={task.status === "approved"} />}
			{amountMinor > 0 && <Pill label={formatDisplayMoney(amountMinor, currency)} tone="green" />}
			{giftName !== null && <Pill label={giftName} tone="violet" illustration="wrappedGift" />}
		</>
	)
}
