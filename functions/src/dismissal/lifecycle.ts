import type { LifecycleHooks } from "../core/lifecycleHooks"

export const dismissalLifecycle: LifecycleHooks = {}
