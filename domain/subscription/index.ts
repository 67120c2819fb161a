export * from "./operations"
export * from "./subscription"
