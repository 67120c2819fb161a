import type { LifecycleHooks } from "../core/lifecycleHooks"

export const academicsLifecycle: LifecycleHooks = {}
