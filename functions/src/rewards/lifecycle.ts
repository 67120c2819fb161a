import type { LifecycleHooks } from "../core/lifecycleHooks"

export const rewardsLifecycle: LifecycleHooks = {}
