import type { LifecycleHooks } from "../core/lifecycleHooks"

export const walletLifecycle: LifecycleHooks = {}
