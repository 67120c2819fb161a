import type { LifecycleHooks } from "../core/lifecycleHooks"

export const eventsLifecycle: LifecycleHooks = {}
