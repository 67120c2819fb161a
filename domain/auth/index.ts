export * from "./operations"
export * from "./user"
