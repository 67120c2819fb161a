import type { LifecycleHooks } from "../core/lifecycleHooks"

export const tasksLifecycle: LifecycleHooks = {}
