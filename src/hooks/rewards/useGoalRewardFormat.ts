import { formatGoalReward, type GoalReward } from "@najma/domain"
import { useLocale } from "../useLocale"
import { useMoneyFormat } from "../wallet/useMoneyFormat"

/** Returns a function that formats a goal's reward, with money in the user's display currency. */
export function useGoalRewardFormat(): (reward: GoalReward) => string {
	const { t, language } = useLocale()
	const formatDisplayMoney = useMoneyFormat()
	return (reward) =>
		reward.type === "wallet"
			? formatDisplayMoney(reward.amountMinor, reward.currency)
			: formatGoalReward(reward, t, language)
}
