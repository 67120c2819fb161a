import type { LifecycleHooks } from "../core/lifecycleHooks"

export const libraryLifecycle: LifecycleHooks = {}
