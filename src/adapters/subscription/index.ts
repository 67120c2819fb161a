import type { SubscriptionServices } from "../../services/subscription"

export const subscriptionAdapters: SubscriptionServices = {}
