import type { ReactElement } from "react"
import { ActivePlanView } from "../../components/subscription/ActivePlanView"
import { PendingOrderView } from "../../components/subscription/PendingOrderView"
import { PlanChoiceView } from "../../components/subscription/PlanChoiceView"
import { VerifyingView } from "../../components/subscription/VerifyingView"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useCheckout } from "../../hooks/subscription/useCheckout"
import { useSubscription } from "../../hooks/subscription/useSubscription"
import { useLocale } from "../../hooks/useLocale"

export function SubscriptionScreen(): ReactElement {
	const { t } = useLocale()
	const result = useSubscription()
	const checkout = useCheckout()
	// The server's reply can arrive before the listener has the activated document.
	const isAwaitingListener = checkout.state === "active" && result.data?.subscription?.status !== "expired"

	if ((checkout.state === "verifying" || isAwaitingListener) && !result.data?.hasPlus) {
		return <VerifyingView orderStatus={checkout.orderStatus} />
	}
	return (
		<QueryScreen title={t("subscription.title")} result={result} skeleton={<SummarySkeleton />}>
			{({ subscription, hasPlus }) => {
				if (subscription && hasPlus) return <ActivePlanView subscription={subscription} />
				if (subscription?.status === "pending") return <PendingOrderView />
				return <PlanChoiceView checkout={checkout} subscription={subscription} />
			}}
		</QueryScreen>
	)
}
