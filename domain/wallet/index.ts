export * from "./exchangeRates"
export * from "./ledger"
export * from "./operations"
export * from "./shortfall"
