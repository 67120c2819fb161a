import type { Backend } from "../../../src/services/backend"
import type { WalletServices } from "../../../src/services/wallet"

export type WalletFakes = WalletServices

export function createWalletFakes(_backend: Backend): WalletFakes {
	return {}
}
