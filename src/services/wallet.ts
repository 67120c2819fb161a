export type WalletServices = object
