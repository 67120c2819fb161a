import type { ReactElement } from "react"
import { ActivePlanView } from "../../components/subscription/ActivePlanView"
import { PendingOrderView } from "../../components/subscription/PendingOrderView"
import { PlanChoiceView } from "../../components/subscription/PlanChoiceView"
import { VerifyingView } from "../../components/subscription/VerifyingView"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { WalletSkeleton } from "../../components/wallet/WalletSkeleton"
import { useCheckout } from "../../hooks/subscription/useCheckout"
import { useSubscription } from "../../hooks/subscription/useSubscription"
import { useLocale } from "../../hooks/useLocale"

export function SubscriptionScreen(): ReactElement {
	const { t } = useLocale()
	const result = useSubscription()
	const checkout = useCheckout()
	const subscription = result.data?.subscription ?? null
	// The server's reply can arrive before the listener has the activated document.
	const isAwaitingListener = checkout.state === "active" && subscription?.status !== "expired"

	if (subscription && result.data?.hasPlus) return <ActivePlanView subscription={subscription} />
	if (checkout.state === "verifying" || isAwaitingListener)
		return <VerifyingView orderStatus={checkout.orderStatus} />
	if (subscription?.status === "pending") return <PendingOrderView />
	if (result.data) return <PlanChoiceView checkout={checkout} subscription={subscription} />
	return (
		<Screen title={t("subscription.title")}>
			<QueryView result={result} skeleton={<WalletSkeleton />}>
				{() => null}
			</QueryView>
		</Screen>
	)
}
