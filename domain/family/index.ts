export * from "./child"
export * from "./family"
export * from "./operations"
export * from "./queries"
