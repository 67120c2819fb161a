import { create } from "zustand"
import type { PushPermission } from "../services/pushGateway"

/** `permission` is null until the system has been asked for it. */
export const usePushPermissionStore = create<{ permission: PushPermission | null }>(() => ({
	permission: null,
}))
