import type { PurchasesServices } from "../../services/purchases"

export const purchasesAdapters: PurchasesServices = {}
