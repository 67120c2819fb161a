import type { DismissalServices } from "../../services/dismissal"

export const dismissalAdapters: DismissalServices = {}
