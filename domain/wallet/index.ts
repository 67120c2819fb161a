export * from "./ledger"
export * from "./operations"
