export type SubscriptionServices = object
