export * from "./allowance"
export * from "./operations"
export * from "./queries"
export * from "./subscription"
