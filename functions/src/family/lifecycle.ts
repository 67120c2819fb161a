import type { LifecycleHooks } from "../core/lifecycleHooks"

export const familyLifecycle: LifecycleHooks = {}
