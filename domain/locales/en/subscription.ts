export const subscription = {}

export const subscriptionErrors = {}
