import { formatRewardTotal, formatTaskSchedule, type RewardAmounts, type Task } from "@najma/domain"
import { useLocale } from "../useLocale"
import { useMoneyFormat } from "../wallet/useMoneyFormat"

type TaskText = {
	/** "12 stars + SAR 20.00", or "" when the rewards hold nothing. */
	formatRewards: (rewards: RewardAmounts[]) => string
	/** "Homework" or "Every Tuesday"; "" for a one-off task from the family. */
	formatOrigin: (task: Task) => string
	/** An accessibility label that tells one row's button from the next. */
	formatActionLabel: (action: string, title: string) => string
}

export function useTaskText(): TaskText {
	const { t, language } = useLocale()
	const formatDisplayMoney = useMoneyFormat()
	return {
		formatRewards: (rewards) => formatRewardTotal(rewards, t, formatDisplayMoney),
		formatOrigin({ source, schedule }) {
			if (source === "school") return t("tasks.homework")
			return schedule ? formatTaskSchedule(schedule, language) : ""
		},
		formatActionLabel: (action, title) => t("tasks.actionOnTask", { action, title }),
	}
}
