export * from "./attemptCounter"
export * from "./operations"
export * from "./user"
