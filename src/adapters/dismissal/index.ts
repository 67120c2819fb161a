import type { DismissalServices } from "../../services/dismissal"
import { locationProvider } from "./locationProvider"

export const dismissalAdapters: DismissalServices = { locationProvider }
