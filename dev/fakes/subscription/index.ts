import type { Backend } from "../../../src/services/backend"
import type { SubscriptionServices } from "../../../src/services/subscription"

export type SubscriptionFakes = SubscriptionServices

export function createSubscriptionFakes(_backend: Backend): SubscriptionFakes {
	return {}
}
