import type { DismissalServices } from "../../services/dismissal"
import { locationProvider } from "./locationProvider"
import { PickupMap } from "./PickupMap"
import { QrScanner } from "./QrScanner"

export const dismissalAdapters: DismissalServices = { locationProvider, PickupMap, QrScanner }
