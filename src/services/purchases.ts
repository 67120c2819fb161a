export type PurchasesServices = object
