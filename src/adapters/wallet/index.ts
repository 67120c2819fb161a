import type { WalletServices } from "../../services/wallet"

export const walletAdapters: WalletServices = {}
