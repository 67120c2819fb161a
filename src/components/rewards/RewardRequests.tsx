import { type Child, getFirstName, type Gift, type Goal, joinDetails } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useGoalRewardFormat } from "../../hooks/rewards/useGoalRewardFormat"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { SectionHeader } from "../ui/SectionHeader"
import { RewardRequestCard } from "./RewardRequestCard"

type Props = { child: Child; gifts: Gift[]; goals: Goal[] }

/** The child's gift requests and goal rewards that wait for the owner. */
export function RewardRequests({ child, gifts, goals }: Props): ReactElement | null {
	const { t } = useLocale()
	const formatReward = useGoalRewardFormat()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const name = getFirstName(child.name)
	const requestedGifts = gifts.filter(({ status }) => status === "requested")
	const awaitingGoals = goals.filter(({ status }) => status === "awaiting")

	async function decideRedemption(gift: Gift, isApproved: boolean): Promise<void> {
		await callFunction("decideRedemption", { giftId: gift.id, revision: gift.revision, isApproved })
		showSuccessToast(t(isApproved ? "rewards.requests.giftApproved" : "rewards.requests.giftDeclined"))
	}

	function decideGoalReward(goal: Goal, isApproved: boolean): Promise<void> {
		return runFundedAction(
			async () => {
				await callFunction("decideGoalReward", { goalId: goal.id, isApproved })
				showSuccessToast(
					t(isApproved ? "rewards.requests.rewardApproved" : "rewards.requests.rewardDeclined"),
				)
			},
			t("rewards.requests.costLabel", { name }),
		)
	}

	if (requestedGifts.length === 0 && awaitingGoals.length === 0) return null

	return (
		<>
			<SectionHeader title={t("rewards.requests.title")} />
			{requestedGifts.map((gift) => (
				<RewardRequestCard
					key={gift.id}
					title={gift.name}
					subtitle={joinDetails(t("tasks.queue.kind.gift"), t("common.stars", { count: gift.starCost }))}
					illustration={gift.illustration}
					declineMessage={t("rewards.requests.declineGiftMessage", { name })}
					onDecide={(isApproved) => decideRedemption(gift, isApproved)}
				/>
			))}
			{awaitingGoals.map((goal) => (
				<RewardRequestCard
					key={goal.id}
					title={goal.title}
					subtitle={t("rewards.requests.goal", {
						reward: goal.reward && formatReward(goal.reward),
					})}
					illustration={goal.illustration}
					declineMessage={t("rewards.requests.declineGoalMessage", { name })}
					onDecide={(isApproved) => decideGoalReward(goal, isApproved)}
				/>
			))}
		</>
	)
}
