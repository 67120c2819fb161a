import type { LifecycleHooks } from "../core/lifecycleHooks"

export const certificatesLifecycle: LifecycleHooks = {}
