import type { LifecycleHooks } from "../core/lifecycleHooks"

export const schoolLifecycle: LifecycleHooks = {}
