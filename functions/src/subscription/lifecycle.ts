import type { LifecycleHooks } from "../core/lifecycleHooks"

export const subscriptionLifecycle: LifecycleHooks = {}
