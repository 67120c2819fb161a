import { getBillingOrder, querySubscriptionsToVerify } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { syncSubscription } from "./syncSubscription"

/** Finishes pending orders, and renews or expires subscriptions whose period has ended. */
export function verifyDueSubscriptions(context: ServerContext): Promise<void> {
	return context.database.processEach(
		querySubscriptionsToVerify(context.clock.getNow().toISOString()),
		(subscription) => syncSubscription(context, subscription.familyId, getBillingOrder(subscription)),
	)
}
