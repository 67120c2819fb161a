export * from "./notification"
export * from "./operations"
export * from "./queries"
