import type { PurchasesServices } from "../../services/purchases"
import { nfcCardReader } from "./nfcCardReader"

export const purchasesAdapters: PurchasesServices = { cardReader: nfcCardReader }
