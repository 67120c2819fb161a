import type { LifecycleHooks } from "../core/lifecycleHooks"

export const authLifecycle: LifecycleHooks = {}
