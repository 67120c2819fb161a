import type { LifecycleHooks } from "../core/lifecycleHooks"

export const notificationsLifecycle: LifecycleHooks = {}
