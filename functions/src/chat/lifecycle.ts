import type { LifecycleHooks } from "../core/lifecycleHooks"

export const chatLifecycle: LifecycleHooks = {}
