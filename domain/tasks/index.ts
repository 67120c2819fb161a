export * from "./approval"
export * from "./operations"
