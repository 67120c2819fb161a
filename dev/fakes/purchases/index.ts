import type { Backend } from "../../../src/services/backend"
import type { PurchasesServices } from "../../../src/services/purchases"

export type PurchasesFakes = PurchasesServices

export function createPurchasesFakes(_backend: Backend): PurchasesFakes {
	return {}
}
