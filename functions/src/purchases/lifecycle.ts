import type { LifecycleHooks } from "../core/lifecycleHooks"

export const purchasesLifecycle: LifecycleHooks = {}
