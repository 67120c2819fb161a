export * from "./operations"
export * from "./starLedger"
