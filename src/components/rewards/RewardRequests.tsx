import { type Child, getFirstName, type Gift, type Goal, joinDetails } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useGoalRewardFormat } from "../../hooks/rewards/useGoalRewardFormat"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { SectionHeader } from "../ui/SectionHeader"
import { RewardRequestCard } from "./RewardRequestCard"

type Props = { child: Child; gifts: Gift[]; goals: Goal[] }
type GiftProps = { gift: Gift; firstName: string }
type GoalProps = { goal: Goal; firstName: string }

const GiftRequestCard = memo(function GiftRequestCard({ gift, firstName }: GiftProps): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	async function decideRedemption(isApproved: boolean): Promise<void> {
		await callFunction("decideRedemption", { giftId: gift.id, revision: gift.revision, isApproved })
		showSuccessToast(t(isApproved ? "rewards.requests.giftApproved" : "rewards.requests.giftDeclined"))
	}

	return (
		<RewardRequestCard
			title={gift.name}
			subtitle={joinDetails(t("tasks.queue.kind.gift"), t("common.stars", { count: gift.starCost }))}
			illustration={gift.illustration}
			declineMessage={t("rewards.requests.declineGiftMessage", { name: firstName })}
			onDecide={decideRedemption}
		/>
	)
})

const GoalRewardCard = memo(function GoalRewardCard({ goal, firstName }: GoalProps): ReactElement {
	const { t } = useLocale()
	const formatReward = useGoalRewardFormat()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const costLabel = t("rewards.requests.costLabel", { name: firstName })

	async function decideGoalReward(isApproved: boolean): Promise<void> {
		await callFunction("decideGoalReward", { goalId: goal.id, isApproved })
		showSuccessToast(t(isApproved ? "rewards.requests.rewardApproved" : "rewards.requests.rewardDeclined"))
	}

	return (
		<RewardRequestCard
			title={goal.title}
			subtitle={t("rewards.requests.goal", { reward: goal.reward && formatReward(goal.reward) })}
			illustration={goal.illustration}
			declineMessage={t("rewards.requests.declineGoalMessage", { name: firstName })}
			onDecide={(isApproved) => runFundedAction(() => decideGoalReward(isApproved), costLabel)}
		/>
	)
})

/** The child's gift requests and goal rewards that wait for the owner. */
export function RewardRequests({ child, gifts, goals }: Props): ReactElement | null {
	const { t } = useLocale()
	const firstName = getFirstName(child.name)
	const requestedGifts = gifts.filter(({ status }) => status === "requested")
	const awaitingGoals = goals.filter(({ status }) => status === "awaiting")

	if (requestedGifts.length === 0 && awaitingGoals.length === 0) return null
	return (
		<>
			<SectionHeader title={t("rewards.requests.title")} />
			{requestedGifts.map((gift) => (
				<GiftRequestCard key={gift.id} gift={gift} firstName={firstName} />
			))}
			{awaitingGoals.map((goal) => (
				<GoalRewardCard key={goal.id} goal={goal} firstName={firstName} />
			))}
		</>
	)
}
